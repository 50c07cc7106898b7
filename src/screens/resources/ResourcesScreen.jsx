import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ResourcesTabSkeleton } from '../../components/resources/ResourceSkeletons';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { useRefreshControl } from '../../components/useListProps';
import { useResources } from '../../hooks/resources/useResources';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../i18n/useFormatters';
import { combineQueries } from '../../utils/combineQueries';
import { toDateString } from '../../utils/time/wallClock';
import { ResourceList } from './list/ResourceList';
import { filterResources, sortResources } from './resourceFilters';
import { Schedule } from './schedule/Schedule';
import { useDayAvailability } from './useDayAvailability';
import { useResourceFilters } from './useResourceFilters';

const VIEWS = { list: ResourceList, schedule: Schedule };

function PlaceholderContent({ query }) {
  const { t } = useFormatters();
  return (
    <ScrollContent refreshControl={useRefreshControl(query)}>
      {query.data ? (
        <EmptyState icon="view-grid-outline" title={t('resources.empty')} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ResourcesTabSkeleton />} />
      )}
    </ScrollContent>
  );
}

/** The Resources tab: the same resources and filters as a list of cards, or as a day's schedule. */
export function ResourcesScreen() {
  const { t, formatLongDate } = useFormatters();
  const now = useCurrentMinute();
  const [viewName, setViewName] = useState('list');
  // Null while the schedule follows the current day.
  const [scheduleDate, setScheduleDate] = useState(null);
  const today = toDateString(now);
  const date = viewName === 'schedule' ? (scheduleDate ?? today) : today;

  const resourcesQuery = useResources();
  const dayQuery = useDayAvailability(date);
  const query = combineQueries(resourcesQuery, dayQuery);
  const allResources = resourcesQuery.data?.items;
  const filters = useResourceFilters(allResources);
  const resources = useMemo(
    () => sortResources(filterResources(allResources ?? [], filters.values)),
    [allResources, filters.values],
  );

  const ResourceView = VIEWS[viewName];
  const viewSwitch = (
    <SegmentedControl
      label={t('resources.view')}
      options={Object.keys(VIEWS).map((value) => ({ value, label: t(`resources.views.${value}`) }))}
      value={viewName}
      onChange={setViewName}
    />
  );
  // A schedule that has no data states its own failure in place of the lanes.
  const hasBanner = viewName === 'list' || Boolean(dayQuery.data);

  return (
    <Screen>
      <TitleBar overline={formatLongDate(now)} title={t('common.tabs.Resources')} />
      {hasBanner && <QueryBanner query={query} />}
      {allResources?.length > 0 ? (
        <ResourceView
          resources={resources}
          filters={filters}
          query={query}
          dayQuery={dayQuery}
          date={date}
          now={now}
          viewSwitch={viewSwitch}
          onDateChange={(newDate) => setScheduleDate(newDate === today ? null : newDate)}
        />
      ) : (
        <PlaceholderContent query={{ ...query, error: resourcesQuery.error }} />
      )}
    </Screen>
  );
}
