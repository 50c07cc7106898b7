import { fetchResources } from '../api/resources';
import { queryGroups } from './queryGroups';

/** Every active resource. */
export const resourcesQuery = {
  key: [queryGroups.resources],
  load: (http) => fetchResources(http),
};

/** The resources that the user could reserve for `interval`; none for null. */
export function createFreeResourcesQuery(interval) {
  return {
    key: [queryGroups.freeResources, interval],
    isPersistent: false,
    load: async (http) =>
      interval
        ? fetchResources(http, { availableFrom: interval.start, availableTo: interval.end })
        : { items: [] },
  };
}

export function getCachedRules(cache, resourceId) {
  return cache.getData(resourcesQuery.key)?.items.find(({ id }) => id === resourceId)?.rules;
}

export function updateCachedResource(cache, resourceId, changes) {
  cache.updateGroup(queryGroups.resources, (list) => ({
    ...list,
    items: list.items.map((item) => (item.id === resourceId ? { ...item, ...changes } : item)),
  }));
}
