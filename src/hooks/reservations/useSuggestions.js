import { fetchSuggestions } from '../../api/resources';
import { queryGroups } from '../../stores/queryGroups';
import { useCachedQuery } from '../useCachedQuery';

/** `data.items` holds the bookable slots that are nearest to `start` and equally long. */
export function useSuggestions({ resourceId, start, end, excludeReservationId }) {
  return useCachedQuery({
    key: [queryGroups.suggestions, resourceId, start, end, excludeReservationId],
    isPersistent: false,
    load: (http) => fetchSuggestions(http, resourceId, { start, end, excludeReservationId }),
  });
}
