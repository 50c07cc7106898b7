import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';
import { useIsNarrow } from './useIsNarrow';
import { usePicker } from './usePicker';

/**
 * A field that opens the system picker. `value` is "2027-03-28" or "09:30", according to `mode`.
 * `isCompact` shortens its content, for a field that shares its row.
 */
export function PickerField({ label, isCompact, isInvalid, style, ...pickerOptions }) {
  const fieldStyles = useFieldStyles();
  const isNarrow = useIsNarrow();
  const { formatLongDate, formatShortDate, formatWallClockTime } = useFormatters();
  const { picker, openPicker } = usePicker({ title: label, ...pickerOptions });
  const { mode, value } = pickerOptions;
  const isDate = mode === 'date';
  const text = isDate ? formatLongDate(value) : formatWallClockTime(value);

  return (
    <View style={[fieldStyles.field, style]}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[
          fieldStyles.frame,
          isCompact && styles.compactFrame,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        {!(isCompact && isNarrow) && (
          <Icon name={isDate ? 'calendar-outline' : 'clock-outline'} size={20} />
        )}
        <Text variant={isDate ? 'input' : 'heading'} style={styles.value}>
          {isDate && isCompact ? formatShortDate(value) : text}
        </Text>
      </Touchable>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  compactFrame: { gap: spacing.sm, paddingHorizontal: spacing.md },
  value: { flexShrink: 1, paddingVertical: spacing.sm },
});
