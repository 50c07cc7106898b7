import { fetchSeries } from '../api/series';
import { queryGroups } from './queryGroups';

/** A series' `recurrence`, and in `items` the occurrences that the user may see. */
export function createSeriesQuery(seriesId) {
  return { key: [queryGroups.series, seriesId], load: (http) => fetchSeries(http, seriesId) };
}
