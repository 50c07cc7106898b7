import { fetchSeries } from '../../api/series';
import { queryGroups } from '../../stores/queryGroups';
import { useCachedQuery } from '../useCachedQuery';

/** `data` holds the series' `recurrence`, and in `items` the occurrences that the user may see. */
export function useSeries(seriesId) {
  return useCachedQuery({
    key: [queryGroups.series, seriesId],
    load: (http) => fetchSeries(http, seriesId),
  });
}
