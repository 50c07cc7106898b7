import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../i18n/useFormatters';
import { useEmailPreferenceChange } from './useAccountSettings';

export function EmailSetting() {
  const { t, formatWriteError } = useFormatters();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const change = useEmailPreferenceChange();

  return (
    <>
      <SwitchRow
        icon="email-outline"
        label={t('settings.email')}
        detail={user.email}
        detailLineCount={1}
        value={change.isPending ? !user.emailNotifications : user.emailNotifications}
        isDisabled={isOffline}
        onChange={change.run}
      />
      {change.error && <Notice message={formatWriteError(change.error, isOffline)} />}
    </>
  );
}
