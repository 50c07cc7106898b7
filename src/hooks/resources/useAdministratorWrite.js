import { queryGroups } from '../../queries/queryGroups';
import { useAccount } from '../account/useAccount';
import { useMutation } from '../useMutation';

/**
 * `useMutation` for a write that only a resource's administrators may make. `changedGroups` are
 * reloaded after a failure too, because a write that timed out may have been applied.
 */
export function useAdministratorWrite(perform, changedGroups) {
  const { cache } = useAccount();
  return useMutation(async (...args) => {
    try {
      return await perform(...args);
    } catch (error) {
      // The assignment was removed: the new profile hides the administrator's controls.
      if (error.code === 'forbidden') cache.invalidateGroups(queryGroups.profile);
      throw error;
    } finally {
      cache.invalidateGroups(...changedGroups);
    }
  });
}
