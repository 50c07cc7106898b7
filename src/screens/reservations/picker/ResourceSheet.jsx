import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';

/**
 * ResourcePicker's options for VoiceOver, which cannot reach those of the dropdown: the library
 * wraps its whole menu in one accessible view. `onSelect` receives the option.
 */
export function ResourceSheet({ label, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onSelect(option);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <ChipGroup role="radiogroup">
        {options.map((option) => (
          <Chip
            key={option.id}
            icon={option.icon}
            label={option.name}
            isSelected={option.id === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
