import { searchUsers } from '../api/users';
import { queryGroups } from './queryGroups';

const RESULT_COUNT = 20;

/**
 * The first active users whose name contains `search`, as `{items, hasMore}`. Only administrators
 * may load it.
 */
export function createUserSearchQuery(search) {
  return {
    key: [queryGroups.users, search],
    isPersistent: false,
    async load(http) {
      const { items } = await searchUsers(http, { search, limit: RESULT_COUNT + 1 });
      return { items: items.slice(0, RESULT_COUNT), hasMore: items.length > RESULT_COUNT };
    },
  };
}
