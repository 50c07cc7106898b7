import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { WriteNotice } from './WriteNotice';

/** Asks before an action that cannot be undone. `error` is the ApiError of a failed attempt. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  error,
  isBusy,
  isOffline,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet title={title} isBusy={isBusy} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <WriteNotice error={error} isOffline={isOffline} />
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={isOffline}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={dismissLabel} isDisabled={isBusy} onPress={onClose} />
    </Sheet>
  );
}

/** `guard` is the result of `useDiscardGuard`. */
export function DiscardSheet({ guard, message }) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={message ?? t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
