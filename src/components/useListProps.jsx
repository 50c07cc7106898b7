import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { spacing, usePalette } from '../theme';
import { useContentStyle } from './Screen';

/** The `refreshControl` of a scroll view that shows `query`; undefined when it cannot be refreshed. */
export function useRefreshControl({ refresh, isRefreshing }) {
  const palette = usePalette();
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.link}
      colors={[palette.link]}
      progressBackgroundColor={palette.card}
    />
  );
}

/** The props that give a FlatList or SectionList its margins and, with `query`, refresh and paging. */
export function useListProps(query = {}) {
  const palette = usePalette();
  return {
    contentContainerStyle: useContentStyle(),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    windowSize: 7,
    refreshControl: useRefreshControl(query),
    onEndReached: query.loadMore,
    onEndReachedThreshold: 1.5,
    ListFooterComponent: query.isLoadingMore ? (
      <ActivityIndicator color={palette.link} style={styles.footer} />
    ) : null,
  };
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
