import { useState } from 'react';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { WriteNotice } from '../../components/WriteNotice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { CalendarLinkCard } from './CalendarLinkCard';
import { useCalendarFeed } from './useAccountSettings';

export function CalendarFeedScreen({ navigation }) {
  const { t } = useFormatters();
  const { calendarFeedActive } = useProfile().user;
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const { creation, revocation } = useCalendarFeed();
  const [feedUrl, setFeedUrl] = useState(null);
  // The action that awaits confirmation: "replace", "revoke" or null.
  const [pendingAction, setPendingAction] = useState(null);
  const isRevoking = pendingAction === 'revoke';
  const mutation = isRevoking ? revocation : creation;

  async function createLink() {
    const { data, error } = await creation.run();
    // Without an answer, the link on screen may have been replaced.
    if (error?.isOfflineCause) setFeedUrl(null);
    if (!data) return;
    setFeedUrl(data);
    setPendingAction(null);
  }

  async function revokeLink() {
    const { data } = await revocation.run();
    if (!data) return;
    setFeedUrl(null);
    setPendingAction(null);
    showSuccess(t('settings.calendarRevoked'));
  }

  function closeSheet() {
    mutation.clearError();
    setPendingAction(null);
  }

  return (
    <Screen>
      <NavigationBar title={t('settings.calendar')} onBack={navigation.goBack} />
      <ScrollContent>
        {calendarFeedActive ? (
          <CalendarLinkCard feedUrl={feedUrl} />
        ) : (
          <Card variant="hero">
            <Icon name="calendar-sync-outline" size={32} color="accentOnBrand" />
            <Text variant="title" color="onBrand">
              {t('settings.calendarHeadline')}
            </Text>
            <Text color="secondaryOnBrand">{t('settings.calendarHelp')}</Text>
          </Card>
        )}
        <Notice
          tone="warning"
          icon="eye-outline"
          message={t('settings.calendarPrivacy')}
          detail={t('settings.calendarPrivacyDetail')}
        />
      </ScrollContent>
      <ActionBar>
        <WriteNotice isOffline={isOffline} error={pendingAction ? null : creation.error} />
        {calendarFeedActive ? (
          <>
            <Button
              variant="secondary"
              label={t('settings.calendarReplace')}
              isDisabled={isOffline}
              onPress={() => setPendingAction('replace')}
            />
            <Button
              variant="danger"
              label={t('settings.calendarRevoke')}
              isDisabled={isOffline}
              onPress={() => setPendingAction('revoke')}
            />
          </>
        ) : (
          <Button
            label={t('settings.calendarCreate')}
            isBusy={creation.isPending}
            isDisabled={isOffline}
            onPress={createLink}
          />
        )}
      </ActionBar>
      {pendingAction && (
        <ConfirmSheet
          title={t(isRevoking ? 'settings.calendarRevokeTitle' : 'settings.calendarReplaceTitle')}
          message={t('settings.calendarRevokeMessage')}
          confirmLabel={t(
            isRevoking ? 'settings.calendarRevokeConfirm' : 'settings.calendarReplaceConfirm',
          )}
          dismissLabel={t('settings.calendarKeep')}
          error={mutation.error}
          isBusy={mutation.isPending}
          isOffline={isOffline}
          onConfirm={isRevoking ? revokeLink : createLink}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
