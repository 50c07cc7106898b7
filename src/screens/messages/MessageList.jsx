import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { useListProps } from '../../components/useListProps';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MessageItem } from './MessageItem';
import { buildThreadRows } from './threadRows';
import { useLinkedMessage } from './useLinkedMessage';
import { useReadMarker } from './useReadMarker';

// Within this distance of the bottom, a new message scrolls into view and counts as seen.
const BOTTOM_THRESHOLD = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: BOTTOM_THRESHOLD };

/**
 * `seenId` is the newest of `receivedMessages` that was in view at the bottom, 0 before any was.
 * `newCount` counts those that arrived since, or since the list opened.
 */
function useSeenMessages(receivedMessages, isAtBottom) {
  const newestId = receivedMessages[0]?.id ?? 0;
  const [initialId] = useState(newestId);
  const [seenId, setSeenId] = useState(0);
  if (isAtBottom && newestId > seenId) setSeenId(newestId);

  const knownId = Math.max(initialId, seenId);
  return { seenId, newCount: receivedMessages.filter(({ id }) => id > knownId).length };
}

/**
 * The messages of a paged `query`, newest at the bottom. Older pages load at the top. `link` is the
 * route's `{resourceId, messageId?}`, and `ref` receives `{scrollToNewest}`.
 */
export function MessageList({ ref, query, link, userId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useMemo(() => buildThreadRows(query.items), [query.items]);
  const linkedMessage = useLinkedMessage(query, link);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { seenId, newCount } = useSeenMessages(
    query.items.filter(({ senderId }) => senderId !== userId),
    !isScrolledBack && !linkedMessage.isSeeking,
  );
  useReadMarker(link.resourceId, seenId, query);

  function scrollToNewest() {
    linkedMessage.endReveal();
    linkedMessage.listProps.ref.current.scrollToOffset({ offset: 0 });
  }
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  const renderRow = ({ item }) => (
    <MessageItem
      {...item}
      isOwn={item.message.senderId === userId}
      isHighlighted={linkedMessage.isActive && item.message.id === link.messageId}
    />
  );

  return (
    <View style={styles.container}>
      <FlatList
        {...useListProps(query)}
        inverted
        refreshControl={undefined}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        initialNumToRender={15}
        {...linkedMessage.listProps}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > BOTTOM_THRESHOLD)
        }
        data={rows}
        keyExtractor={(row) => String(row.message.id)}
        renderItem={renderRow}
      />
      {isScrolledBack && (
        <Button
          isCompact
          variant={newCount > 0 ? 'primary' : 'secondary'}
          icon="arrow-down"
          label={newCount > 0 ? t('messages.newCount', { count: newCount }) : t('messages.latest')}
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1 },
  // The list is inverted, so the top padding lies under the newest message.
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: palette.floatingShadow,
  },
}));
