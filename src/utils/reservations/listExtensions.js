/**
 * The rows that continue `reservation` on its resource without a gap, in order.
 * `ownRows` are reservations of the same owner.
 */
export function listExtensions(reservation, ownRows) {
  const extension = ownRows.find(
    ({ resourceId, start }) => resourceId === reservation.resourceId && start === reservation.end,
  );
  return extension ? [extension, ...listExtensions(extension, ownRows)] : [];
}
