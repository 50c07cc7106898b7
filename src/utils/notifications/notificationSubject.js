const RESERVATION_TYPES = [
  'reservation_new',
  'reservation_reviewed',
  'reservation_assigned',
  'reservation_released',
  'reservation_no_show',
  'resource_closed',
];

/**
 * What a notification refers to: `{threadId, messageId}`, `{slot}`, `{reservationId}` with a
 * `seriesId` when it covers several dates, or `{}` for a type that this version does not know.
 * `threadId` is a resource id.
 */
export function getNotificationSubject({ type, refId, resourceId, params }) {
  if (type === 'message_new') return { threadId: resourceId, messageId: refId };
  if (type === 'slot_available') {
    return { slot: { resourceId, start: params.start, end: params.end } };
  }
  if (!RESERVATION_TYPES.includes(type)) return {};
  return params.occurrenceCount > 1
    ? { seriesId: params.seriesId, reservationId: refId }
    : { reservationId: refId };
}

/** The screen that shows a subject, or null when there is none. */
export function getSubjectRoute({ threadId, messageId, slot, seriesId, reservationId }) {
  if (threadId) return { name: 'Thread', params: { resourceId: threadId, messageId } };
  if (slot) return { name: 'ReservationForm', params: slot };
  if (seriesId) return { name: 'Series', params: { seriesId, reservationId } };
  if (reservationId) return { name: 'ReservationDetail', params: { reservationId } };
  return null;
}
