import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is "radio" for one choice of several, "checkbox" for a toggle, or "button". */
export function Chip({
  label,
  icon,
  trailingIcon,
  role = 'radio',
  isSelected = false,
  isHalfWidth = false,
  isRound = false,
  lineCount = 1,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, isHalfWidth && styles.halfWidth]}
      {...props}
    >
      <View
        style={[
          styles.chip,
          isHalfWidth && styles.narrowPadding,
          isRound && styles.round,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        {label && (
          <Text variant="label" color={color} numberOfLines={lineCount} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ style, ...props }) {
  return <View style={[useStyles().group, style]} {...props} />;
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  halfWidth: { flexGrow: 1, minWidth: '48%' },
  narrowPadding: { paddingHorizontal: spacing.sm },
  round: { minWidth: 38, alignSelf: 'center', paddingHorizontal: 0 },
  selected: { borderColor: palette.barApproved, backgroundColor: palette.brand },
  label: { flexShrink: 1, textAlign: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
