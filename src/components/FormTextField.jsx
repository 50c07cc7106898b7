import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form. A validation message is a translation key, which receives
 * `maxLength` or `minLength` as `count`. `error` is text to show when validation has no message.
 */
export function FormTextField({ control, name, error, minLength, onChangeText, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const messageKey = fieldState.error?.message;

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={messageKey ? t(messageKey, { count: props.maxLength ?? minLength }) : error}
      {...props}
    />
  );
}

export function FormPasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="key-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
