import { useRef } from 'react';

import { createBlackout, deleteBlackout, fetchBlackouts } from '../../api/blackouts';
import { MAX_PAGE_SIZE } from '../../api/createHttpClient';
import { fetchReservations } from '../../api/reservations';
import { useAccount } from '../../hooks/account/useAccount';
import { useAdministratorWrite } from '../../hooks/resources/useAdministratorWrite';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { createBlackoutsQuery, updateBlackouts } from '../../queries/blackouts';
import { queryGroups, scheduleGroups } from '../../queries/queryGroups';
import { compareByStart } from '../../utils/reservations/reservationFilters';
import { isSameInterval } from '../../utils/time/timeRanges';

const CHANGED_GROUPS = [queryGroups.blackouts, ...scheduleGroups];

/** `data.items` holds the resource's current and future blackouts. */
export function useBlackouts(resourceId) {
  return useCachedQuery(createBlackoutsQuery(resourceId));
}

/** The result that `createBlackout` gave for `body`, or null when no such blackout exists. */
async function findCreatedBlackout(http, resourceId, body) {
  const { items } = await fetchBlackouts(http, resourceId);
  const blackout = items.find((item) => item.reason === body.reason && isSameInterval(item, body));
  if (!blackout) return null;

  const affected = await fetchReservations(http, {
    resourceId,
    from: new Date(Math.max(Date.parse(body.start), Date.now())).toISOString(),
    to: body.end,
    status: ['pending', 'approved'],
    limit: MAX_PAGE_SIZE,
  });
  return { ...blackout, affectedReservations: affected.items };
}

/**
 * `run({start, end, reason})` resolves with the blackout and its `affectedReservations`.
 * The route takes no idempotency key, so a repeated attempt first looks for the earlier one's result.
 */
export function useAddBlackout(resourceId) {
  const { http, cache } = useAccount();
  const hasAttemptedRef = useRef(false);

  return useAdministratorWrite(async (body) => {
    const earlierResult = hasAttemptedRef.current
      ? await findCreatedBlackout(http, resourceId, body)
      : null;
    hasAttemptedRef.current = true;
    const { affectedReservations, ...blackout } =
      earlierResult ?? (await createBlackout(http, resourceId, body));
    updateBlackouts(cache, resourceId, (blackouts) =>
      [...blackouts.filter(({ id }) => id !== blackout.id), blackout].sort(compareByStart),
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
