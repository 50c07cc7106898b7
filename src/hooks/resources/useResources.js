import { createAvailabilityQuery } from '../../queries/availability';
import { resourcesQuery } from '../../queries/resources';
import { useCachedQuery } from '../useCachedQuery';

/** `data.items` holds every active resource. */
export function useResources(options) {
  return useCachedQuery({ ...resourcesQuery, ...options });
}

/**
 * One resource, taken from the list. The list is requested only when it lacks that resource or is
 * invalidated, so opening a resource's screens costs no request for it. `error.code` is `not_found`
 * when it is gone.
 */
export function useResource(resourceId) {
  const findResource = (list) => list?.items.find(({ id }) => id === resourceId);
  const cachedList = useResources({ isEnabled: false });
  const isCached = Boolean(findResource(cachedList.data));
  const query = useResources({
    isEnabled: Boolean(resourceId) && (!isCached || cachedList.isStale),
  });

  const isListCurrent = Boolean(query.data) && !query.isStale && !query.isFetching && !query.error;
  const isGone = Boolean(resourceId) && !isCached && isListCurrent;

  return {
    ...query,
    data: findResource(query.data),
    error: isGone ? { code: 'not_found' } : query.error,
  };
}

/** `data.items` holds the availability of one resource, or of all, for `dayCount` local days. */
export function useAvailability({ date, dayCount, resourceId, ...options }) {
  return useCachedQuery({ ...createAvailabilityQuery({ date, dayCount, resourceId }), ...options });
}
