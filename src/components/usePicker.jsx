import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { PickerServicesContext } from './PickerServicesContext';

/**
 * The system's date or time picker. Render `picker`, which is null until `openPicker` is called.
 * `value` is "2027-03-28" or "09:30", according to `mode`.
 */
export function usePicker({ title, mode, value, minimumDate, onChange }) {
  const services = useContext(PickerServicesContext);
  const { is24Hour } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  const picker = isOpen ? (
    <services.DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      title={title}
      is24Hour={is24Hour}
      onSelect={handleSelect}
      onDismiss={() => setIsOpen(false)}
    />
  ) : null;

  return { picker, openPicker };
}
