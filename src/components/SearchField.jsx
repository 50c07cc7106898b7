import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A search box with a button that clears it. `label` is also its placeholder. */
export function SearchField({ label, value, onChange, style }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('resources.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      isCompact
      label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      accessory={value === '' ? null : clearButton}
      style={style}
    />
  );
}
