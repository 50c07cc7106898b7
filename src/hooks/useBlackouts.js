import { createBlackout, deleteBlackout, fetchBlackouts } from '../api/blackouts';
import { queryGroups, scheduleGroups } from '../stores/queryGroups';
import { useAccount } from './useAccount';
import { useAdministratorWrite } from './useAdministratorWrite';
import { useCachedQuery } from './useCachedQuery';

const CHANGED_GROUPS = [queryGroups.blackouts, ...scheduleGroups];

/** `data.items` holds the resource's current and future blackouts. */
export function useBlackouts(resourceId) {
  return useCachedQuery({
    key: [queryGroups.blackouts, resourceId],
    load: (http) => fetchBlackouts(http, resourceId),
  });
}

function updateBlackouts(cache, resourceId, update) {
  cache.updateGroup(queryGroups.blackouts, (list, [, listResourceId]) =>
    listResourceId === resourceId ? { ...list, items: update(list.items) } : list,
  );
}

/** `run({start, end, reason})` resolves with the blackout and its `affectedReservations`. */
export function useAddBlackout(resourceId) {
  const { http, cache } = useAccount();
  return useAdministratorWrite(async (body) => {
    const { affectedReservations, ...blackout } = await createBlackout(http, resourceId, body);
    updateBlackouts(cache, resourceId, (blackouts) =>
      [...blackouts, blackout].sort((a, b) => Date.parse(a.start) - Date.parse(b.start)),
    );
    return { blackout, affectedReservations };
  }, CHANGED_GROUPS);
}

export function useRemoveBlackout() {
  const { http, cache } = useAccount();
  return useAdministratorWrite(async (blackout) => {
    await deleteBlackout(http, blackout);
    updateBlackouts(cache, blackout.resourceId, (blackouts) =>
      blackouts.filter(({ id }) => id !== blackout.id),
    );
  }, CHANGED_GROUPS);
}
