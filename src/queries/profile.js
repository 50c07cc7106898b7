import { fetchConfig, fetchHealth, fetchMe } from '../api/account';
import { queryGroups } from './queryGroups';

/** The signed-in user, the server's settings and its version. */
export const profileQuery = {
  key: [queryGroups.profile],
  async load(http) {
    const [user, config, health] = await Promise.all([
      fetchMe(http),
      fetchConfig(http),
      fetchHealth(http),
    ]);
    return { user, config, serverVersion: health.version };
  },
};

export function getCachedUser(cache) {
  return cache.getData(profileQuery.key)?.user;
}

export function updateCachedUser(cache, changes) {
  cache.updateGroup(queryGroups.profile, (profile) => ({
    ...profile,
    user: { ...profile.user, ...changes },
  }));
}
