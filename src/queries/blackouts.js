import { fetchBlackouts } from '../api/blackouts';
import { queryGroups } from './queryGroups';

/** A resource's current and future blackouts. */
export function createBlackoutsQuery(resourceId) {
  return {
    key: [queryGroups.blackouts, resourceId],
    load: (http) => fetchBlackouts(http, resourceId),
  };
}

export function updateBlackouts(cache, resourceId, update) {
  cache.updateGroup(queryGroups.blackouts, (list, [, listResourceId]) =>
    listResourceId === resourceId ? { ...list, items: update(list.items) } : list,
  );
}
