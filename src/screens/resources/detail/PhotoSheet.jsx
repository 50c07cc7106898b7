import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii } from '../../../theme';
import { ResourcePhoto } from './ResourcePhoto';
import { usePhotoChange } from './usePhotoChange';

export function PhotoSheet({ resource, photoUri, onClose }) {
  const { t } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { choosePhoto, removePhoto } = usePhotoChange(resource.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isDisabled = isOffline || choosePhoto.isPending;

  async function changePhoto(mutation, successMessage) {
    const { data } = await mutation.run();
    if (!data || data.isCancelled) return;
    toast.showSuccess(successMessage);
    onClose();
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('resources.photo.removeTitle')}
        message={t('resources.photo.removeMessage')}
        confirmLabel={t('resources.photo.confirmRemove')}
        dismissLabel={t('resources.photo.keep')}
        error={removePhoto.error}
        isBusy={removePhoto.isPending}
        isOffline={isOffline}
        onConfirm={() => changePhoto(removePhoto, t('resources.photo.removed'))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('resources.photo.title')} isBusy={choosePhoto.isPending} onClose={onClose}>
      <ResourcePhoto resource={resource} photoUri={photoUri} style={styles.preview} />
      <Text color="secondaryText">{t('resources.photo.hint')}</Text>
      <WriteNotice error={choosePhoto.error} isOffline={isOffline} />
      <Button
        icon="image-plus"
        label={t(resource.photoId ? 'resources.photo.replace' : 'resources.photo.choose')}
        isBusy={choosePhoto.isPending}
        isDisabled={isDisabled}
        onPress={() => changePhoto(choosePhoto, t('resources.photo.saved'))}
      />
      {resource.photoId ? (
        <Button
          variant="danger"
          label={t('resources.photo.remove')}
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.lg },
});
