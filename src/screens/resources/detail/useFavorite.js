import { saveFavorite } from '../../../api/resources';
import { useAccount } from '../../../hooks/account/useAccount';
import { useMutation } from '../../../hooks/useMutation';
import { queryGroups } from '../../../queries/queryGroups';
import { updateCachedResource } from '../../../queries/resources';

/** `run(isFavorite)` adds the resource to the account's favourites, or removes it. */
export function useFavorite(resourceId) {
  const { http, cache } = useAccount();
  return useMutation(async (isFavorite) => {
    try {
      await saveFavorite(http, resourceId, isFavorite);
    } catch (error) {
      // A request that got no answer may have been applied.
      cache.invalidateGroups(queryGroups.resources);
      throw error;
    }
    updateCachedResource(cache, resourceId, { isFavorite });
  });
}
