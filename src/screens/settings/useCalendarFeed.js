import { useEffect, useState } from 'react';

import { createCalendarFeed, fetchMe, revokeCalendarFeed } from '../../api/account';
import { useAccount } from '../../hooks/account/useAccount';
import { useActiveQuery } from '../../hooks/useCachedQuery';
import { useMutation } from '../../hooks/useMutation';
import { profileQuery, updateCachedUser } from '../../queries/profile';

/**
 * The state of the user's link, given the last creation on this screen.
 * @returns {'off' | 'revoked' | 'active' | 'shown' | 'unknown' | 'lost'} "unknown" follows a
 *   creation without an answer. It becomes "lost" once the server reports the link that it made.
 */
function getLinkState({ user, updatedAt }, attempt) {
  if (!user.calendarFeedActive) return user.calendarFeedRevokedAt ? 'revoked' : 'off';
  if (!attempt) return 'active';
  if (attempt.feedUrl) {
    const isReplaced = attempt.createdAt && attempt.createdAt !== user.calendarFeedCreatedAt;
    return isReplaced ? 'active' : 'shown';
  }
  if (user.calendarFeedCreatedAt !== attempt.previousCreatedAt) return 'lost';
  return updatedAt >= attempt.failedAt ? 'active' : 'unknown';
}

async function reloadUser({ http, cache }) {
  const user = await fetchMe(http);
  updateCachedUser(cache, user);
  return user;
}

/**
 * The user's calendar link. The server shows its address, `feedUrl`, only when it creates it.
 * `creation` replaces no link but the one that the screen shows. When another phone has made a link
 * since, it sends nothing and resolves with `{isChangedElsewhere: true}`.
 */
export function useCalendarFeed() {
  const account = useAccount();
  const { http, cache, session } = account;
  const { data: profile, updatedAt } = useActiveQuery({ ...profileQuery, isEnabled: false });
  const [attempt, setAttempt] = useState(null);
  const linkState = getLinkState({ user: profile.user, updatedAt }, attempt);

  // No event reports a link of another phone. After a failure, `creation` repeats the check.
  useEffect(() => {
    reloadUser(account).catch(() => {});
  }, [account]);

  function showLink({ feedPath }) {
    const feedUrl = session.baseUrl + feedPath;
    setAttempt({ feedUrl });
    // The response lacks the time of creation, which identifies the link.
    updateCachedUser(cache, {
      calendarFeedActive: true,
      calendarFeedCreatedAt: null,
      calendarFeedRevokedAt: null,
    });
    reloadUser(account).then(
      ({ calendarFeedCreatedAt: createdAt }) =>
        setAttempt((current) => (current?.feedUrl === feedUrl ? { feedUrl, createdAt } : current)),
      () => {},
    );
  }

  /** Until the shown link's time of creation has loaded, the link of `user` is taken to be it. */
  function hasOtherLink(user) {
    const knownCreatedAt = profile.user.calendarFeedCreatedAt;
    if (linkState === 'shown' && !knownCreatedAt) return false;
    return user.calendarFeedActive && user.calendarFeedCreatedAt !== knownCreatedAt;
  }

  const creation = useMutation(async () => {
    const user = await reloadUser(account);
    if (hasOtherLink(user)) {
      // After an attempt whose outcome is still unknown, the link is taken to be its result.
      if (updatedAt < attempt?.failedAt) return {};
      setAttempt(null);
      return { isChangedElsewhere: true };
    }
    try {
      showLink(await createCalendarFeed(http));
      return {};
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

  return {
    linkState,
    feedUrl: linkState === 'shown' ? attempt.feedUrl : undefined,
    creation,
    revocation,
  };
}
