import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useRefreshControl } from '../../components/useListProps';
import { useResources } from '../../hooks/resources/useResources';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../i18n/useFormatters';
import { toDateString } from '../../utils/time/wallClock';
import { combineQueries } from './combineQueries';
import { ResourceList } from './list/ResourceList';
import { filterResources, sortResources } from './resourceFilters';
import { ResourcesTabSkeleton } from './ResourceSkeletons';
import { Schedule } from './schedule/Schedule';
import { useDayAvailability } from './useDayAvailability';
import { useResourceFilters } from './useResourceFilters';

const VIEWS = {
  list: { icon: 'view-agenda-outline', component: ResourceList },
  schedule: { icon: 'chart-timeline', component: Schedule },
};

function ViewSwitch({ isCompact, ...props }) {
  const { t } = useFormatters();
  const options = Object.entries(VIEWS).map(([value, { icon }]) => ({
    value,
    label: t(`resources.views.${value}`),
    icon: isCompact ? icon : undefined,
  }));
  return (
    <SegmentedControl
      label={t('resources.view')}
      options={options}
      isCompact={isCompact}
      {...props}
    />
  );
}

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
  const isNarrow = useIsNarrow();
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

  const hasResources = allResources?.length > 0;
  const ResourceView = VIEWS[viewName].component;
  // On a narrow screen, the switch renders beside the title instead of in its own row.
  const viewSwitch = <ViewSwitch isCompact={isNarrow} value={viewName} onChange={setViewName} />;
  // A schedule that has no data states its own failure in place of the lanes.
  const hasBanner = viewName === 'list' || Boolean(dayQuery.data);

  return (
    <Screen>
      <TitleBar overline={formatLongDate(date)} title={t('common.tabs.Resources')}>
        {isNarrow && hasResources && viewSwitch}
      </TitleBar>
      {hasBanner && <QueryBanner query={query} />}
      {hasResources ? (
        <ResourceView
          resources={resources}
          filters={filters}
          query={query}
          dayQuery={dayQuery}
          date={date}
          now={now}
          viewSwitch={!isNarrow && viewSwitch}
          onDateChange={(newDate) => setScheduleDate(newDate === today ? null : newDate)}
        />
      ) : (
        <PlaceholderContent query={{ ...query, error: resourcesQuery.error }} />
      )}
    </Screen>
  );
}
