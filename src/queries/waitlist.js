import { fetchWaitlist } from '../api/waitlist';
import { queryGroups } from './queryGroups';

/** The times that the user waits for, by start. */
export const waitlistQuery = { key: [queryGroups.waitlist], load: fetchWaitlist };

export function removeCachedEntry(cache, entryId) {
  cache.updateGroup(queryGroups.waitlist, (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== entryId),
  }));
}
