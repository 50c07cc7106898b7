import { useAvailability } from '../../../hooks/resources/useResources';
import { addDays, getIsoWeekday } from '../../../utils/time/wallClock';

const DAY_COUNT = 21;

/**
 * The availability of one resource for three weeks from the Monday of the week of `date`, so that
 * most changes of the date need no request. `endDate` is the first date that it does not cover.
 */
export function useNearbyAvailability(resourceId, date) {
  const monday = addDays(date, 1 - getIsoWeekday(date));
  const query = useAvailability({
    date: monday,
    dayCount: DAY_COUNT,
    resourceId,
    isEnabled: Boolean(resourceId),
  });
  return {
    availability: query.data?.items[0],
    isCurrent: !query.isStale && !query.isFetching,
    endDate: addDays(monday, DAY_COUNT),
  };
}
