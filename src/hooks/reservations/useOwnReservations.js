import { createOwnReservationsQuery } from '../../queries/ownReservations';
import { useAccount } from '../account/useAccount';
import { usePagedQuery } from '../usePagedQuery';

/**
 * The user's upcoming reservations in every status, by start. `SyncHost` loads them and keeps them
 * current, so this hook sends no request. A saved row may have ended since.
 */
export function useOwnReservations() {
  const { session } = useAccount();
  return usePagedQuery({ ...createOwnReservationsQuery(session.userId), isEnabled: false });
}
