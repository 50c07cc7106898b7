import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useListProps } from '../../components/useListProps';
import { spacing } from '../../theme';
import { MessageItem } from './MessageItem';
import { buildThreadRows } from './threadRows';

// A new message scrolls into view only when the user is not reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** The messages of a paged `query`, newest at the bottom. Older pages load at the top. */
export function MessageList({ ref, query, userId }) {
  const rows = useMemo(() => buildThreadRows(query.items), [query.items]);
  return (
    <FlatList
      {...useListProps(query)}
      ref={ref}
      inverted
      refreshControl={undefined}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      initialNumToRender={15}
      data={rows}
      keyExtractor={(row) => String(row.message.id)}
      renderItem={({ item }) => <MessageItem {...item} isOwn={item.message.senderId === userId} />}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so the top padding lies under the newest message.
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
