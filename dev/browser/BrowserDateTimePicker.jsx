import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { radii, spacing, textStyles, usePalette, useSchemeName } from '../../src/theme';

/** The browser's own date or time input in the app's sheet, in place of the system picker. */
export function BrowserDateTimePicker({ mode, value, minimumDate, title, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colorScheme = useSchemeName();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        data-testid="date-time-picker"
        value={draftValue}
        min={mode === 'date' ? minimumDate : undefined}
        onChange={(event) => setDraftValue(event.target.value)}
        onKeyUp={({ key }) => key === 'Enter' && draftValue !== '' && onSelect(draftValue)}
        style={{
          ...inputStyle,
          colorScheme,
          color: palette.text,
          backgroundColor: palette.brandTint,
          outlineColor: palette.outline,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={draftValue === ''}
        onPress={() => onSelect(draftValue)}
      />
    </Sheet>
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  padding: spacing.xl,
  border: 'none',
  borderRadius: radii.lg,
  fontFamily: '-apple-system, Roboto, Helvetica, Arial, sans-serif',
  fontSize: textStyles.display.fontSize,
  fontWeight: textStyles.display.fontWeight,
  textAlign: 'center',
};
