import { useCachedQuery } from '../../hooks/useCachedQuery';
import { createSeriesQuery } from '../../queries/series';

/** `data` holds the series' `recurrence`, and in `items` the occurrences that the user may see. */
export function useSeries(seriesId) {
  return useCachedQuery(createSeriesQuery(seriesId));
}
