import { queryGroups, scheduleGroups } from '../../queries/queryGroups';
import { useAccount } from '../account/useAccount';
import { useMutation } from '../useMutation';

const REFUSAL_STATUSES = [403, 404, 409, 422];

/**
 * A mutation of `send({http, cache}, ...args)`. A refusal means that the cached schedule, or the
 * user's assignments, are out of date, and reloads them. `findResult({http, cache}, ...args)` is
 * that of `useMutation`.
 */
export function useScheduleMutation(send, { findResult } = {}) {
  const { http, cache } = useAccount();

  async function performWrite(...args) {
    try {
      return await send({ http, cache }, ...args);
    } catch (error) {
      if (REFUSAL_STATUSES.includes(error.status)) cache.invalidateGroups(...scheduleGroups);
      if (error.status === 403) cache.invalidateGroups(queryGroups.profile);
      throw error;
    }
  }

  return useMutation(performWrite, {
    findResult: (...args) => findResult?.({ http, cache }, ...args),
  });
}
