import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, usePalette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'action', border: 'action', content: 'onAction' },
  secondary: { background: 'card', border: 'divider', content: 'link' },
  danger: { background: 'card', border: 'divider', content: 'danger' },
  onBrand: { background: 'controlOnBrand', border: 'controlOnBrand', content: 'onBrand' },
  text: { background: 'transparent', border: 'transparent', content: 'link' },
};
const DISABLED_COLORS = { background: 'disabled', border: 'disabled', content: 'onDisabled' };

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const palette = usePalette();
  const colors = isDisabled && !isBusy ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette[colors.background], borderColor: palette[colors.border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[colors.content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={colors.content} />}
      <Text variant={isCompact ? 'strong' : 'heading'} color={colors.content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
