import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, usePalette } from '../theme';
import { Icon } from './Icon';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  brand: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * An inline message, with a small `caption` above or `detail` below. Errors and successes are
 * announced by default. `children` render at its trailing edge, or under it when they are wide.
 * Set `isPinned` outside scrolling content.
 */
export function Notice({
  caption,
  message,
  detail,
  tone = 'danger',
  icon,
  isAnnounced = tone === 'danger' || tone === 'success',
  isPinned = false,
  children,
  style,
}) {
  const { foreground, background } = tones[tone];
  const palette = usePalette();
  const textProps = {
    color: foreground,
    ...(isPinned && { maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE }),
  };
  useAnnouncement(isAnnounced ? [message, detail] : []);
  const renderSmallText = (text) =>
    text ? (
      <Text variant="caption" {...textProps}>
        {text}
      </Text>
    ) : null;

  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View
        accessible
        role={isAnnounced && tone === 'danger' ? 'alert' : undefined}
        style={styles.text}
      >
        {renderSmallText(caption)}
        <Text variant="label" {...textProps}>
          {message}
        </Text>
        {renderSmallText(detail)}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  text: { flexGrow: 1, flexBasis: '50%', paddingVertical: 10 },
});
