import { useCallback } from 'react';

import { useAccount } from '../../../hooks/account/useAccount';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { createFreeResourcesQuery, updateCachedResource } from '../../../queries/resources';

/** `data.items` holds the resources that the user could reserve for `interval`; none for null. */
export function useFreeResources(interval) {
  return useCachedQuery(createFreeResourcesQuery(interval));
}

/** Returns a stable function that writes a search result over its copy in the list of resources. */
export function useSaveResult() {
  const { cache } = useAccount();
  return useCallback((resource) => updateCachedResource(cache, resource.id, resource), [cache]);
}
