import { useState } from 'react';

import { createCalendarFeed, fetchMe, revokeCalendarFeed } from '../../api/account';
import { useAccount } from '../../hooks/account/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMutation } from '../../hooks/useMutation';
import { profileQuery, updateCachedUser } from '../../queries/profile';

/**
 * The state of the user's link, given the last creation on this screen.
 * @returns {'off' | 'revoked' | 'active' | 'shown' | 'unknown' | 'lost'} "unknown" follows a
 *   creation without an answer. It becomes "lost" once the server reports the link that it made.
 */
function getLinkState({ user, updatedAt }, attempt) {
  if (!user.calendarFeedActive) return user.calendarFeedRevokedAt ? 'revoked' : 'off';
  if (attempt?.feedUrl) return 'shown';
  if (!attempt) return 'active';
  if (user.calendarFeedCreatedAt !== attempt.previousCreatedAt) return 'lost';
  return updatedAt >= attempt.failedAt ? 'active' : 'unknown';
}

/** The user's calendar link. The server shows its address, `feedUrl`, only when it creates it. */
export function useCalendarFeed() {
  const { http, cache, session } = useAccount();
  const { data: profile, updatedAt } = useCachedQuery(profileQuery);
  const [attempt, setAttempt] = useState(null);

  // `run({mayReplace})`. Without `mayReplace`, a link that was made on another phone is kept.
  const creation = useMutation(async ({ mayReplace }) => {
    const user = await fetchMe(http);
    updateCachedUser(cache, user);
    if (user.calendarFeedActive && !mayReplace) return;
    try {
      const { feedPath } = await createCalendarFeed(http);
      setAttempt({ feedUrl: session.baseUrl + feedPath });
      updateCachedUser(cache, { calendarFeedActive: true, calendarFeedRevokedAt: null });
    } catch (error) {
      if (!error.isOutcomeUnknown) throw error;
      setAttempt({ previousCreatedAt: user.calendarFeedCreatedAt, failedAt: Date.now() });
      cache.invalidateQuery(profileQuery.key);
      throw error;
    }
  });

  const revocation = useMutation(async () => {
    try {
      await revokeCalendarFeed(http);
      setAttempt(null);
      updateCachedUser(cache, { calendarFeedActive: false });
    } catch (error) {
      if (error.isOutcomeUnknown) cache.invalidateQuery(profileQuery.key);
      throw error;
    }
  });

  const linkState = getLinkState({ user: profile.user, updatedAt }, attempt);
  return { linkState, feedUrl: attempt?.feedUrl, creation, revocation };
}
