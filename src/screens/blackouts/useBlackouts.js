import { useState } from 'react';

import { createBlackout, deleteBlackout } from '../../api/blackouts';
import { useAccount } from '../../hooks/account/useAccount';
import { useAdministratorWrite } from '../../hooks/resources/useAdministratorWrite';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useRuntime';
import {
  createAffectedQuery,
  createBlackoutsQuery,
  insertBlackout,
  removeBlackout,
} from '../../queries/blackouts';
import { queryGroups, scheduleGroups } from '../../queries/queryGroups';

const CHANGED_GROUPS = [queryGroups.blackouts, ...scheduleGroups];

/** `data.items` holds the resource's current and future blackouts. */
export function useBlackouts(resourceId) {
  return useCachedQuery(createBlackoutsQuery(resourceId));
}

/** The active reservations that the blackout overlaps: `items`, and `unlistedCount` later ones. */
export function useAffectedReservations({ resourceId, blackoutId }) {
  const query = usePagedQuery(createAffectedQuery(resourceId, blackoutId));
  const { blackout, unlistedCount = 0 } = query.firstPage ?? {};
  return { ...query, blackout, unlistedCount };
}

/**
 * `run({start, end, reason})` resolves with the blackout and its `affectedReservations`. All attempts
 * share one idempotency key, so a form that is changed after a lost response adds no second blackout.
 */
export function useAddBlackout(resourceId) {
  const { http, cache } = useAccount();
  const [idempotencyKey] = useState(useServices().createUuid);

  return useAdministratorWrite(async (body) => {
    const created = await createBlackout(http, resourceId, body, idempotencyKey);
    insertBlackout(cache, created);
    return created;
  }, CHANGED_GROUPS);
}

export function useRemoveBlackout() {
  const { http, cache } = useAccount();
  return useAdministratorWrite(async (blackout) => {
    await deleteBlackout(http, blackout).catch((error) => {
      // An earlier attempt whose response was lost, or another administrator, has removed it.
      if (error.code !== 'not_found') throw error;
    });
    removeBlackout(cache, blackout);
  }, CHANGED_GROUPS);
}
