import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IntervalFields } from '../../../components/IntervalFields';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { CardListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useListProps } from '../../../components/useListProps';
import { useProfile } from '../../../hooks/account/useProfile';
import { useResources } from '../../../hooks/resources/useResources';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { createDaytimeInput } from '../../../utils/reservations/defaultSlot';
import { resolveIntervalInput } from '../../../utils/time/intervalInput';
import { toInterval } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { FilterChips } from '../FilterChips';
import { filterResources, sortResources } from '../resourceFilters';
import { useResourceFilters } from '../useResourceFilters';
import { FreeResourceCard } from './FreeResourceCard';
import { validateSearchInput } from './searchInput';
import { useFreeResources, useSaveResult } from './useFreeResources';

export function FindResourceScreen({ navigation }) {
  const { t } = useFormatters();
  const { minMinutes } = useProfile().config;
  const now = useCurrentMinute();
  const [input, setInput] = useState(() => createDaytimeInput(now, { minMinutes }));

  const errors = validateSearchInput(input, { minMinutes, now });
  const isValid = !errors.start && !errors.end;
  const interval = useMemo(
    () => (isValid ? toInterval(resolveIntervalInput(input)) : null),
    [isValid, input],
  );
  const query = useFreeResources(interval);
  const filters = useResourceFilters(useResources({ isEnabled: false }).data?.items);
  const freeResources = query.data?.items ?? [];
  const results = sortResources(filterResources(freeResources, filters.values)).sort(
    (a, b) => a.pendingOverlapCount - b.pendingOverlapCount,
  );

  const saveResource = useSaveResult();
  const reserveResource = useCallback(
    (resource) => {
      // The form checks the times against the saved resource, which may be older than this result.
      saveResource(resource);
      navigation.navigate('ReservationForm', { resourceId: resource.id, ...interval });
    },
    [navigation, interval, saveResource],
  );

  function renderEmptyState() {
    if (!interval) {
      return <EmptyState icon="clock-edit-outline" title={t('search.invalidInterval')} />;
    }
    if (!query.data) return <QueryPlaceholder query={query} skeleton={<CardListSkeleton />} />;
    const hasOtherResults = freeResources.length > 0;
    return (
      <EmptyState
        icon="calendar-search"
        title={t(hasOtherResults ? 'search.noneWithFilters' : 'search.none')}
        message={t('search.noneHint')}
      >
        {hasOtherResults && (
          <Button
            isCompact
            variant="secondary"
            label={t('search.clearFilters')}
            onPress={filters.clearFilters}
          />
        )}
      </EmptyState>
    );
  }

  const header = (
    <View style={styles.header}>
      <Card>
        <IntervalFields
          value={input}
          errors={errors}
          minimumDate={toDateString(now)}
          onChange={setInput}
        />
      </Card>
      <FilterChips filters={filters} />
      {results.length > 0 && (
        <Text role="heading" variant="heading">
          {t('search.resultCount', { count: results.length })}
        </Text>
      )}
    </View>
  );

  return (
    <Screen>
      <NavigationBar title={t('search.title')} onBack={navigation.goBack} />
      <QueryBanner query={query} />
      <FlatList
        {...useListProps(query)}
        data={results}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <FreeResourceCard
            resource={item}
            onPress={reserveResource}
            isDisabled={query.isOffline}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
