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
import { useResource } from '../../hooks/resources/useResources';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThread } from './useThread';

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

function Thread({ resourceId, onBack }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const resource = useResource(resourceId).data;
  const query = useThread(resourceId);
  const listRef = useRef(null);
  // The keyboard covers the home indicator, so it may cover the composer's margin for it too.
  const keyboardOffset = spacing.md - useBottomMargin();
  const isGone = query.error?.code === 'not_found';

  return (
    <Screen>
      <NavigationBar
        title={resource?.name ?? t('common.messages')}
        subtitle={isGone ? null : t('messages.audience')}
        onBack={onBack}
      />
      <QueryBanner query={query} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.body}
      >
        {query.items?.length > 0 ? (
          <MessageList ref={listRef} query={query} userId={user.id} />
        ) : (
          <ThreadPlaceholder query={query} />
        )}
        {!isGone && (
          <Composer
            resourceId={resourceId}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ThreadScreen({ navigation, route }) {
  const { resourceId } = route.params;
  // A tapped notification can replace the params of this screen with another thread's.
  return <Thread key={resourceId} resourceId={resourceId} onBack={navigation.goBack} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.xl },
});
