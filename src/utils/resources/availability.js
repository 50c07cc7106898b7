/** `availability` without the pending request `reservationId`, which is drawn as the selection. */
export function omitPendingRequest(availability, reservationId) {
  const pending = availability.pending.filter((request) => request.reservationId !== reservationId);
  return { ...availability, pending };
}

/** Every interval in which the resource is not free. They may overlap. */
export function listUnavailableIntervals({ approved, pending, closed }) {
  return [...approved, ...pending, ...closed];
}
