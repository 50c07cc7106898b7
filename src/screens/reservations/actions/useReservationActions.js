import { checkInReservation, createReservation } from '../../../api/reservations';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useScheduleMutation } from '../../../hooks/reservations/useScheduleMutation';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { applyReservation } from '../../../queries/reservationCopies';
import { createExtensionsQuery } from '../../../queries/reservations';
import { listAvailableActions } from '../../../utils/reservations/reservationActions';
import { useIdempotentWrite } from './useIdempotentWrite';

/** `listAvailableActions` for the signed-in user. */
export function useAvailableActions(reservation, now) {
  const { user } = useProfile();
  const isOwner = reservation.userId === user.id;
  const isAdministrator = isAdministratorOf(user, reservation.resourceId);
  return listAvailableActions(reservation, { isOwner, isAdministrator }, now);
}

/** `run(reservationId)` checks in. The server accepts a repeat, which replaces a lost response. */
export function useCheckIn() {
  return useScheduleMutation(async ({ http, cache }, reservationId) => {
    const reservation = await checkInReservation(http, reservationId).catch((error) => {
      if (!error.needsOutcomeCheck) throw error;
      return checkInReservation(http, reservationId);
    });
    applyReservation(cache, reservation);
  });
}

export function useExtensions(reservationId) {
  return useCachedQuery(createExtensionsQuery(reservationId));
}

/** `run({start, end})` reserves that adjoining interval with the description of `reservation`. */
export function useExtension({ resourceId, description, descriptionShared }) {
  const writeOnce = useIdempotentWrite();
  return useScheduleMutation(async ({ http, cache }, { start, end }) => {
    const body = { resourceId, start, end, description, descriptionShared };
    const extension = await writeOnce(body, (key) => createReservation(http, body, key));
    applyReservation(cache, extension);
    return extension;
  });
}
