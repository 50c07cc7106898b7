import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Two labels must fit side by side on a 320-point screen without breaking a word.
const MAX_LABEL_SCALE = 1.6;

/**
 * `options` are `{value, label, icon?}`; an icon replaces its label. The segments share the full
 * width equally. Set `isCompact` in a row with other content: on a phone, unlike in a browser,
 * growing segments would widen the control to that whole row.
 */
export function SegmentedControl({ label, options, value, isCompact = false, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'link' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.equalWidth, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} />
            ) : (
              <Text
                variant="strong"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                color={color}
                style={styles.label}
              >
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: palette.brandTint },
  segment: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderColor: palette.brandTint,
    borderRadius: radii.md,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: palette.selectedSegment },
  label: { textAlign: 'center' },
}));
