import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { MAX_DESCRIPTION_LENGTH } from '../../../utils/reservations/reservationInput';

/** The description, and the switch that sets `descriptionShared`. */
export function DescriptionFields({ control, error, onChangeText }) {
  const { t } = useTranslation();
  const owner = useWatch({ control, name: 'owner' });
  const { value: isShared, onChange } = useController({ control, name: 'descriptionShared' }).field;
  const privateText = owner
    ? t('form.privateToOwner', { name: owner.displayName })
    : t('form.private');

  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        error={error}
        onChangeText={onChangeText}
      />
      <SwitchRow
        icon={isShared ? 'eye-outline' : 'lock-outline'}
        label={t('form.showToEveryone')}
        detail={isShared ? t('form.shared') : privateText}
        value={isShared}
        onChange={onChange}
      />
    </>
  );
}
