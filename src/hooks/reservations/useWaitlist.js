import { createWaitlistEntry, deleteWaitlistEntry } from '../../api/waitlist';
import { queryGroups } from '../../queries/queryGroups';
import { removeCachedEntry, waitlistQuery } from '../../queries/waitlist';
import { useAccount } from '../account/useAccount';
import { useCachedQuery } from '../useCachedQuery';
import { useMutation } from '../useMutation';
import { useScheduleMutation } from './useScheduleMutation';

/** A query whose `entries` are the times that the user waits for and that are not over at `now`. */
export function useWaitlist(now) {
  const query = useCachedQuery(waitlistQuery);
  const entries = query.data?.items.filter(({ end }) => Date.parse(end) > now) ?? [];
  return { ...query, entries };
}

/** `run({resourceId, start, end})` adds an entry. */
export function useJoinWaitlist() {
  return useScheduleMutation(({ http, cache }, slot) =>
    // A request that got no answer may have been applied too.
    createWaitlistEntry(http, slot).finally(() => cache.invalidateGroups(queryGroups.waitlist)),
  );
}

/** `run(entryId)` removes an entry. It also succeeds when the entry is already gone. */
export function useLeaveWaitlist() {
  const { http, cache } = useAccount();
  return useMutation(async (entryId) => {
    await deleteWaitlistEntry(http, entryId).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
    removeCachedEntry(cache, entryId);
  });
}
