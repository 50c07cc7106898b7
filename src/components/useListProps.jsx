import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { spacing, usePalette } from '../theme';
import { useContentStyle } from './Screen';

/** The props that give a FlatList or SectionList its margins, pull to refresh and paging. */
export function useListProps(query) {
  const palette = usePalette();
  return {
    contentContainerStyle: useContentStyle(),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    windowSize: 7,
    refreshControl: (
      <RefreshControl
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        tintColor={palette.link}
        colors={[palette.link]}
        progressBackgroundColor={palette.card}
      />
    ),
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
