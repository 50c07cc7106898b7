import { searchUsers } from '../api/users';
import { queryGroups } from './queryGroups';

/** The first active users whose name contains `search`. Only administrators may load it. */
export function createUserSearchQuery(search) {
  return {
    key: [queryGroups.users, search],
    isPersistent: false,
    load: (http) => searchUsers(http, search),
  };
}
