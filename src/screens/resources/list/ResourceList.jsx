import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useListProps } from '../../../components/useListProps';
import { radii, spacing } from '../../../theme';
import { FilterChips } from '../FilterChips';
import { NoMatchState } from '../NoMatchState';
import { filterResources } from '../resourceFilters';
import { ResourceCard } from './ResourceCard';
import { UpNextCard } from './UpNextCard';
import { WaitlistLink } from './WaitlistLink';

function FindButton({ onPress }) {
  const { t } = useTranslation();
  const props = { icon: 'calendar-search', onPress };
  return useIsNarrow() ? (
    <IconButton label={t('search.title')} {...props} />
  ) : (
    <Button
      isCompact
      variant="secondary"
      label={t('search.shortTitle')}
      aria-label={t('search.title')}
      style={styles.findButton}
      {...props}
    />
  );
}

/** Up next, the search and one card for each of `resources`, with its bar from `dayQuery`. */
export function ResourceList({ resources, filters, query, dayQuery, now, viewSwitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const matches = useMemo(
    () => filterResources(resources, { searchText: deferredSearchText }),
    [resources, deferredSearchText],
  );
  const isLoadingBars = !dayQuery.data && !dayQuery.error && !dayQuery.isOffline;

  const openResource = useCallback(
    ({ id }) => navigation.navigate('ResourceDetail', { resourceId: id }),
    [navigation],
  );

  function clearSearchAndFilters() {
    setSearchText('');
    filters.clearFilters();
  }

  // While the user searches, the results must fit above the keyboard.
  const isSearching = searchText !== '';
  const header = (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      {!isSearching && <UpNextCard now={now} />}
      {!isSearching && <WaitlistLink now={now} />}
      <View style={styles.searchRow}>
        <SearchField
          label={t('resources.search')}
          value={searchText}
          onChange={setSearchText}
          style={styles.search}
        />
        <FindButton onPress={() => navigation.navigate('FindResource')} />
      </View>
      {!isSearching && viewSwitch}
      <FilterChips filters={filters} />
    </View>
  );

  return (
    <FlatList
      {...useListProps(query)}
      ref={listRef}
      data={matches}
      initialNumToRender={6}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <ResourceCard
          resource={item}
          availability={dayQuery.availabilityById.get(item.id)}
          isLoadingBar={isLoadingBars}
          now={now}
          onPress={openResource}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoMatchState isSearching={isSearching} onClear={clearSearchAndFilters} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  narrowHeader: { gap: spacing.sm, marginBottom: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  findButton: { alignSelf: 'stretch', borderRadius: radii.lg },
});
