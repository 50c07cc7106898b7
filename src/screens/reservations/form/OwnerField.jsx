import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { OwnerSheet } from './OwnerSheet';

/** Lets a resource's administrator book for someone else. Its value is that user, or null. */
export function OwnerField({ control, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'owner' });
  const owner = field.value;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOwner(newOwner) {
    field.onChange(newOwner);
    onChange();
    setIsOpen(false);
  }

  return (
    <Card>
      <LinkRow
        icon="account-outline"
        label={t('form.owner.label')}
        value={owner?.displayName ?? t('form.owner.self')}
        onPress={openSheet}
      />
      {owner && (
        <Text variant="caption" color="secondaryText">
          {t('form.owner.hint', { name: owner.displayName })}
        </Text>
      )}
      {isOpen && (
        <OwnerSheet owner={owner} onSelect={selectOwner} onClose={() => setIsOpen(false)} />
      )}
    </Card>
  );
}
