import { createContext, useContext, useEffect } from 'react';

import { updatePreferences } from '../../api/account';
import { profileQuery, updateCachedUser } from '../../queries/profile';
import { useActiveQuery } from '../useCachedQuery';
import { usePreference } from '../useRuntime';
import { useAccount } from './useAccount';

export const ProfileContext = createContext(null);

/** `{user, config, serverVersion}`, available on every screen after sign-in. */
export function useProfile() {
  return useContext(ProfileContext);
}

export function isAdministratorOf(user, resourceId) {
  return user.role === 'admin' && user.assignedResourceIds.includes(resourceId);
}

/** Loads the profile, and keeps the language of the user's email equal to the app's. */
export function useProfileQuery() {
  const { http, cache } = useAccount();
  const [language] = usePreference('language');
  const query = useActiveQuery(profileQuery);
  const user = query.data?.user;

  useEffect(() => {
    if (!user || user.language === language) return;
    updatePreferences(http, { language }).then(
      () => updateCachedUser(cache, { language }),
      // The next profile refresh repeats the attempt.
      () => {},
    );
  }, [http, cache, user, language]);

  return query;
}
