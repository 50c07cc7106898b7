import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../hooks/account/useAccount';
import { findCachedReservation } from '../../queries/reservationCopies';
import { isPending } from '../../utils/reservations/statuses';

/** `requests`, with each one that its owner has edited since replaced by the cached later version. */
export function useRevisedRequests(requests) {
  const { cache } = useAccount();
  return useStore(
    cache.store,
    useShallow((entries) =>
      requests.map((request) => {
        const copy = findCachedReservation(entries, request.id);
        return copy?.version > request.version && isPending(copy) ? copy : request;
      }),
    ),
  );
}
