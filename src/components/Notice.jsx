import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, usePalette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  brand: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * An inline message. Errors and successes are announced by default. `children` stand at its
 * trailing edge.
 */
export function Notice({
  message,
  detail,
  tone = 'danger',
  icon,
  isAnnounced = tone === 'danger' || tone === 'success',
  children,
  style,
}) {
  const { foreground, background } = tones[tone];
  const palette = usePalette();
  useAnnouncement(isAnnounced ? [message, detail] : []);
  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View
        accessible
        role={isAnnounced && tone === 'danger' ? 'alert' : undefined}
        style={styles.text}
      >
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: 10 },
});
