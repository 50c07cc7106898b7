import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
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
  const error = choosePhoto.error ?? removePhoto.error;
  const isDisabled = isOffline || choosePhoto.isPending || removePhoto.isPending;

  async function changePhoto(mutation, successMessage) {
    choosePhoto.clearError();
    removePhoto.clearError();
    const { data } = await mutation.run();
    if (!data || data.isCancelled) return;
    toast.showSuccess(successMessage);
    onClose();
  }

  return (
    <Sheet title={t('resources.photo.title')} onClose={onClose}>
      <ResourcePhoto resource={resource} photoUri={photoUri} style={styles.preview} />
      <Text color="secondaryText">{t('resources.photo.hint')}</Text>
      <WriteNotice error={error} isOffline={isOffline} />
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
          isBusy={removePhoto.isPending}
          isDisabled={isDisabled}
          onPress={() => changePhoto(removePhoto, t('resources.photo.removed'))}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.lg },
});
