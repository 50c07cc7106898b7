import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { FieldLabel } from '../../components/FieldLabel';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { useAccount, useIsOffline } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { useSession } from '../../hooks/account/useSession';
import { usePreference } from '../../hooks/useRuntime';
import { DirectoryNote, ServerCard, UserCard } from './AccountCards';
import { EmailSetting } from './EmailSetting';
import { PermissionNotice } from './PermissionNotice';
import { ReminderSetting } from './ReminderSetting';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ro', label: 'Română' },
];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, config, serverVersion } = useProfile();
  const { session } = useAccount();
  const { signOut } = useSession();
  const isOffline = useIsOffline();
  const [language, setLanguage] = usePreference('language');

  function formatCalendarState() {
    if (user.calendarFeedActive) return t('settings.calendarOn');
    return user.calendarFeedRevokedAt ? t('settings.calendarTurnedOff') : undefined;
  }

  return (
    <Screen>
      <TitleBar overline={t('settings.overline')} title={t('common.tabs.Settings')} />
      <ScrollContent>
        <UserCard user={user} />
        <PermissionNotice />
        <Card>
          <FieldLabel label={t('common.language')} />
          <SegmentedControl
            label={t('common.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </Card>
        <Card>
          <ReminderSetting />
          <Divider />
          {config.mailEnabled && user.email ? (
            <>
              <EmailSetting />
              <Divider />
            </>
          ) : null}
          <LinkRow
            icon="calendar-sync-outline"
            label={t('settings.calendar')}
            value={formatCalendarState()}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          <Divider />
          {user.isDirectoryUser ? (
            <DirectoryNote />
          ) : (
            <LinkRow
              icon="key-outline"
              label={t('settings.changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
        </Card>
        <ServerCard baseUrl={session.baseUrl} serverVersion={serverVersion} isOffline={isOffline} />
        <Button variant="danger" icon="logout" label={t('auth.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
