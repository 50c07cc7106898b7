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
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { CalendarLinkCard } from './CalendarLinkCard';
import { useCalendarFeed } from './useCalendarFeed';

const LINK_WARNINGS = ['revoked', 'unknown', 'lost'];

export function CalendarFeedScreen({ navigation }) {
  const { t } = useFormatters();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const { linkState, feedUrl, creation, revocation } = useCalendarFeed();
  const hasLink = linkState === 'active' || linkState === 'shown';
  // The action that awaits confirmation: "replace", "revoke" or null.
  const [pendingAction, setPendingAction] = useState(null);
  const isRevoking = pendingAction === 'revoke';
  const mutation = isRevoking ? revocation : creation;

  // The state of the link answers a failed attempt once it shows that the attempt was applied.
  const unresolvedError = (linkState !== 'lost' && creation.error) || (hasLink && revocation.error);

  async function createLink() {
    const result = await creation.run();
    if (result.data?.isChangedElsewhere) showError(t('settings.calendarChangedElsewhere'));
    return result;
  }

  async function confirmAction() {
    const { data, error } = await (isRevoking ? revocation.run() : createLink());
    // Without an answer, the sheet must not offer to keep a link that may be gone.
    if (data || error?.isOutcomeUnknown) setPendingAction(null);
    if (data && isRevoking) showSuccess(t('settings.calendarRevoked'));
  }

  function openSheet(action) {
    creation.clearError();
    revocation.clearError();
    setPendingAction(action);
  }

  function closeSheet() {
    mutation.clearError();
    setPendingAction(null);
  }

  return (
    <Screen>
      <NavigationBar title={t('settings.calendar')} onBack={navigation.goBack} />
      <ScrollContent>
        {LINK_WARNINGS.includes(linkState) && (
          <Notice
            isAnnounced
            tone="warning"
            icon="link-variant-off"
            message={t(`settings.calendarState.${linkState}`)}
            detail={t(`settings.calendarState.${linkState}Detail`)}
          />
        )}
        {hasLink ? (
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
        <WriteNotice isOffline={isOffline} error={pendingAction ? null : unresolvedError} />
        {hasLink ? (
          <>
            <Button
              variant="secondary"
              label={t('settings.calendarReplace')}
              isDisabled={isOffline}
              onPress={() => openSheet('replace')}
            />
            <Button
              variant="danger"
              label={t('settings.calendarRevoke')}
              isDisabled={isOffline}
              onPress={() => openSheet('revoke')}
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
          onConfirm={confirmAction}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
