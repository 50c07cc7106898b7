import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../components/EmptyState';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen, useBottomMargin } from '../../components/Screen';
import { useProfile } from '../../hooks/account/useProfile';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useResource } from '../../hooks/resources/useResources';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SubscriptionButton } from './SubscriptionButton';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useSubscriptionChange, useThread } from './useThread';

function ThreadPlaceholder({ query }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.placeholder} keyboardShouldPersistTaps="handled">
      {query.items ? (
        <EmptyState
          icon="message-outline"
          title={t('messages.emptyTitle')}
          message={t('messages.emptyMessage')}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollView>
  );
}

function Thread({ link, onBack }) {
  const { resourceId } = link;
  const { t } = useTranslation();
  const toast = useToast();
  const { user } = useProfile();
  const resource = useResource(resourceId).data;
  const query = useThread(resourceId);
  const subscriptionChange = useSubscriptionChange(resourceId);
  const { requestPermission } = useNotificationPermission();
  const listRef = useRef(null);
  // The keyboard covers the home indicator, so it may cover the composer's margin for it too.
  const keyboardOffset = spacing.md - useBottomMargin();
  const isGone = query.error?.code === 'not_found';
  const { subscription, isRecipient } = query.firstPage ?? {};

  /** A member who has no booking here would not hear the answer to their own question. */
  async function followThread() {
    const { data, error } = await subscriptionChange.run('following');
    if (data) toast.showSuccess(t('messages.followedAfterPost'));
    if (error) toast.showError(t('messages.followFailed'));
  }

  function handleDelivered() {
    listRef.current?.scrollToNewest();
    if (subscription === 'default' && !isRecipient) followThread();
    requestPermission();
  }

  return (
    <Screen>
      <NavigationBar
        title={resource?.name ?? t('common.messages')}
        subtitle={isGone ? null : t('messages.audience')}
        onBack={onBack}
      >
        {subscription && (
          <SubscriptionButton
            resourceId={resourceId}
            isRecipient={isRecipient}
            isDisabled={query.isOffline}
          />
        )}
      </NavigationBar>
      <QueryBanner query={query} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.body}
      >
        {query.items?.length > 0 ? (
          <MessageList ref={listRef} query={query} link={link} userId={user.id} />
        ) : (
          <ThreadPlaceholder query={query} />
        )}
        {!isGone && (
          <Composer resourceId={resourceId} thread={query} onDelivered={handleDelivered} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** The thread of `{resourceId}`. With `messageId`, it opens at that message. */
export function ThreadScreen({ navigation, route: { params } }) {
  // A tapped notification can replace the params of this screen with another thread's.
  return <Thread key={params.resourceId} link={params} onBack={navigation.goBack} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.xl },
});
