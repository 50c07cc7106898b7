import { fetchResources } from '../../api/resources';
import { queryGroups } from '../../stores/queryGroups';
import { useCachedQuery } from '../useCachedQuery';

/** `data.items` holds the resources that the user could reserve for `interval`; none for null. */
export function useFreeResources(interval) {
  return useCachedQuery({
    key: [queryGroups.freeResources, interval],
    load: async (http) =>
      interval
        ? fetchResources(http, { availableFrom: interval.start, availableTo: interval.end })
        : { items: [] },
    isPersistent: false,
  });
}
