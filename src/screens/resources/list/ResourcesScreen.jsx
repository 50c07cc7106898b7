import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { ResourcesTabSkeleton } from '../../../components/resources/ResourceSkeletons';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { TitleBar } from '../../../components/TitleBar';
import { useListProps } from '../../../components/useListProps';
import { useAvailability, useResources } from '../../../hooks/resources/useResources';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { combineQueries } from '../../../utils/combineQueries';
import { toDateString } from '../../../utils/time/wallClock';
import { filterResources, listResourceTypes } from '../resourceFilters';
import { TypeChips } from '../TypeChips';
import { useResourcePhoto } from '../useResourcePhoto';
import { FindResourceCard } from './FindResourceCard';
import { ResourceCard } from './ResourceCard';

function ResourceItem(props) {
  return <ResourceCard photoUri={useResourcePhoto(props.resource)} {...props} />;
}

export function ResourcesScreen({ navigation }) {
  const { t, formatLongDate } = useFormatters();
  const now = useCurrentMinute();
  const resourcesQuery = useResources();
  const availabilityQuery = useAvailability({ date: toDateString(now), isPolled: true });
  const query = combineQueries(resourcesQuery, availabilityQuery);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [searchText, setSearchText] = useState('');
  const [typeKey, setTypeKey] = useState(null);
  const deferredSearchText = useDeferredValue(searchText);
  const resources = resourcesQuery.data?.items;
  const types = useMemo(() => listResourceTypes(resources ?? []), [resources]);
  const matches = useMemo(
    () => filterResources(resources ?? [], { searchText: deferredSearchText, typeKey }),
    [resources, deferredSearchText, typeKey],
  );
  const availabilityById = useMemo(
    () => new Map(availabilityQuery.data?.items.map((item) => [item.resourceId, item])),
    [availabilityQuery.data],
  );
  const isLoadingBars = !availabilityQuery.data && !availabilityQuery.error && !query.isOffline;

  const openResource = useCallback(
    ({ id }) => navigation.navigate('ResourceDetail', { resourceId: id }),
    [navigation],
  );

  function clearFilters() {
    setSearchText('');
    setTypeKey(null);
  }

  function renderEmptyState() {
    if (!resources) {
      return (
        <QueryPlaceholder
          query={{ ...query, error: resourcesQuery.error }}
          skeleton={<ResourcesTabSkeleton />}
        />
      );
    }
    if (resources.length === 0) {
      return <EmptyState icon="view-grid-outline" title={t('resources.empty')} />;
    }
    return (
      <EmptyState
        icon="magnify"
        title={t('resources.noMatch')}
        message={t('resources.noMatchHint')}
      >
        <Button
          isCompact
          variant="secondary"
          label={t('resources.clearFilters')}
          onPress={clearFilters}
        />
      </EmptyState>
    );
  }

  const header = resources?.length > 0 && (
    <View style={styles.header}>
      <TextField
        isLabelHidden
        label={t('resources.search')}
        placeholder={t('resources.search')}
        icon="magnify"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
        accessory={
          searchText === '' ? null : (
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('resources.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      {searchText === '' && (
        <FindResourceCard onPress={() => navigation.navigate('FindResource')} />
      )}
      <TypeChips types={types} value={typeKey} onChange={setTypeKey} />
    </View>
  );

  return (
    <Screen>
      <TitleBar overline={formatLongDate(now)} title={t('common.tabs.Resources')} />
      <QueryBanner query={query} />
      <FlatList
        {...useListProps(query)}
        ref={listRef}
        data={matches}
        initialNumToRender={6}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <ResourceItem
            resource={item}
            availability={availabilityById.get(item.id)}
            isLoadingBar={isLoadingBars}
            now={now}
            onPress={openResource}
          />
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
