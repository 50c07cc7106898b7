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
import { useIsOffline } from '../../hooks/useAccount';
import { useCalendarFeed } from '../../hooks/useAccountSettings';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { CalendarLinkCard } from './CalendarLinkCard';

export function CalendarFeedScreen({ navigation }) {
  const { t, formatError } = useFormatters();
  const { calendarFeedActive } = useProfile().user;
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const { creation, revocation } = useCalendarFeed();
  const [feedUrl, setFeedUrl] = useState(null);
  // The action that awaits confirmation: "calendarReplace" or "calendarRevoke".
  const [actionKey, setActionKey] = useState(null);
  const isRevoking = actionKey === 'calendarRevoke';
  const mutation = isRevoking ? revocation : creation;

  async function createLink() {
    const { data } = await creation.run();
    if (!data) return;
    setFeedUrl(data);
    setActionKey(null);
  }

  async function revokeLink() {
    const { data } = await revocation.run();
    if (!data) return;
    setFeedUrl(null);
    setActionKey(null);
    showSuccess(t('settings.calendarRevoked'));
  }

  function closeSheet() {
    mutation.clearError();
    setActionKey(null);
  }

  const renderActionButton = (key, variant) => (
    <Button
      variant={variant}
      label={t(`settings.${key}`)}
      isDisabled={isOffline}
      onPress={() => setActionKey(key)}
    />
  );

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
        <WriteNotice isOffline={isOffline} error={actionKey ? null : creation.error} />
        {calendarFeedActive ? (
          <>
            {renderActionButton('calendarReplace', 'secondary')}
            {renderActionButton('calendarRevoke', 'danger')}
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
      {actionKey && (
        <ConfirmSheet
          title={t(`settings.${actionKey}Title`)}
          message={t('settings.calendarRevokeMessage')}
          confirmLabel={t(`settings.${actionKey}Confirm`)}
          dismissLabel={t('settings.calendarKeep')}
          error={mutation.error && formatError(mutation.error)}
          isBusy={mutation.isPending}
          isDisabled={isOffline}
          onConfirm={isRevoking ? revokeLink : createLink}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
