import { checkServer, fetchConfig, fetchMe } from '../api/account';
import { getQueryId } from '../stores/createQueryCache';
import { queryGroups } from './queryGroups';

/** The signed-in user, the server's settings and its version. */
export const profileQuery = {
  key: [queryGroups.profile],
  async load(http) {
    const [user, config] = await Promise.all([fetchMe(http), fetchConfig(http)]);
    // Requested last: /health answers without the database, and would hide an outage.
    const serverVersion = await checkServer(http);
    return { user, config, serverVersion };
  },
};

export function getCachedUser(cache) {
  return cache.getEntry(getQueryId(profileQuery.key)).data?.user;
}

export function updateCachedUser(cache, changes) {
  cache.updateGroup(queryGroups.profile, (profile) => ({
    ...profile,
    user: { ...profile.user, ...changes },
  }));
}
