import { changePassword, fetchMe, updatePreferences } from '../../api/account';
import { retryWhileBusy } from '../../api/retryWhileBusy';
import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { profileQuery, updateCachedUser } from '../../queries/profile';

/**
 * `run(passwords, user)` resolves with `{newPassword, wasCalendarFeedActive}`. After a lost response
 * these can belong to the earlier attempt. `user` is the profile before the change.
 */
export function usePasswordChange() {
  const { http, cache, signal } = useAccount();

  function applyChange({ newPassword }, user) {
    updateCachedUser(cache, { mustChangePassword: false, calendarFeedActive: false });
    cache.invalidateQuery(profileQuery.key);
    return { newPassword, wasCalendarFeedActive: user.calendarFeedActive };
  }

  async function sendChange(passwords, user) {
    await retryWhileBusy(() => changePassword(http, passwords), { signal });
    return applyChange(passwords, user);
  }

  async function findResult(passwords, user) {
    const { passwordChangedAt } = await fetchMe(http);
    const isChanged = (passwordChangedAt ?? null) !== (user.passwordChangedAt ?? null);
    return isChanged ? applyChange(passwords, user) : undefined;
  }

  return useMutation(sendChange, { findResult });
}

export function useEmailPreferenceChange() {
  const { http, cache } = useAccount();
  return useMutation(async (emailNotifications) => {
    updateCachedUser(cache, await updatePreferences(http, { emailNotifications }));
  });
}
