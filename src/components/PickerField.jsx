import { createContext, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

/** Holds the app's services, of which the kit uses only the `DateTimePicker` component. */
export const PickerServicesContext = createContext(null);

/**
 * A field that opens the system picker. `value` is "2027-03-28" or "09:30", according to `mode`.
 * `isInline` puts a smaller control beside the label, for a value that is seldom changed.
 */
export function PickerField({
  label,
  mode,
  value,
  minimumDate,
  isInline,
  isInvalid,
  onChange,
  style,
}) {
  const services = useContext(PickerServicesContext);
  const fieldStyles = useFieldStyles();
  const { formatLongDate, formatShortDate, formatWallClockTime, is24Hour } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const formatDate = isInline ? formatShortDate : formatLongDate;
  const text = isDate ? formatDate(value) : formatWallClockTime(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <View style={[fieldStyles.field, isInline && styles.inlineField, style]}>
      <Text variant="label" style={isInline && styles.inlineLabel}>
        {label}
      </Text>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[
          fieldStyles.frame,
          isInline && styles.inlineFrame,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <Icon name={isDate ? 'calendar-outline' : 'clock-outline'} size={20} />
        <Text variant={isDate ? 'input' : 'heading'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <services.DateTimePicker
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          title={label}
          is24Hour={is24Hour}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineField: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  inlineLabel: { flexGrow: 1, flexBasis: 80 },
  // The minimum width lines it up with the right-hand field of the row above.
  inlineFrame: {
    minHeight: sizes.touchTarget,
    minWidth: '48%',
    maxWidth: '100%',
    borderRadius: radii.md,
  },
  value: { flexShrink: 1, paddingVertical: spacing.sm },
});
