import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';

/** Shown while the phone does not allow notifications. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('settings.notificationsOff')}
      detail={t('settings.notificationsOffDetail')}
    >
      <Button
        isCompact
        variant="text"
        label={t('settings.turnOn')}
        onPress={() =>
          permission === 'denied' ? sharing.openSystemSettings() : requestPermission()
        }
      />
    </Notice>
  );
}
