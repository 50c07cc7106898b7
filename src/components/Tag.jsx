import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, usePalette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small pill that is not a control. `tone` is a key of `tones`. */
export function Tag({ label, icon, tone = 'brand', style }) {
  const { foreground, background } = tones[tone];
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
