import {
  changePassword,
  createCalendarFeed,
  revokeCalendarFeed,
  updatePreferences,
} from '../../api/account';
import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { updateCachedUser } from '../../queries/profile';

export function usePasswordChange() {
  const { http, cache } = useAccount();
  return useMutation(async (passwords) => {
    await changePassword(http, passwords);
    updateCachedUser(cache, { mustChangePassword: false });
  });
}

export function useEmailPreferenceChange() {
  const { http, cache } = useAccount();
  return useMutation(async (emailNotifications) => {
    updateCachedUser(cache, await updatePreferences(http, { emailNotifications }));
  });
}

/** `creation.run()` resolves with the feed's full address, which the server shows only once. */
export function useCalendarFeed() {
  const { http, cache, session } = useAccount();
  return {
    creation: useMutation(async () => {
      const { feedPath } = await createCalendarFeed(http);
      updateCachedUser(cache, { calendarFeedActive: true });
      return session.baseUrl + feedPath;
    }),
    revocation: useMutation(async () => {
      await revokeCalendarFeed(http);
      updateCachedUser(cache, { calendarFeedActive: false });
    }),
  };
}
