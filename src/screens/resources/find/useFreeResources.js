import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { createFreeResourcesQuery } from '../../../queries/resources';

/** `data.items` holds the resources that the user could reserve for `interval`; none for null. */
export function useFreeResources(interval) {
  return useCachedQuery(createFreeResourcesQuery(interval));
}
