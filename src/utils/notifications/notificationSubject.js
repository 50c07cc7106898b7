/**
 * What a notification refers to: `{threadId}`, `{seriesId}` or `{reservationId}`, and `{}` for a
 * type that this version does not know. `threadId` is a resource id.
 */
export function getNotificationSubject({ type, refId, resourceId, params }) {
  if (type === 'message_new') return { threadId: resourceId };
  if (type !== 'reservation_new' && type !== 'reservation_reviewed') return {};
  return params.seriesId ? { seriesId: params.seriesId } : { reservationId: refId };
}

/** The screen that shows a subject, or null when there is none. */
export function getSubjectRoute({ threadId, seriesId, reservationId }) {
  if (threadId) return { name: 'Thread', params: { resourceId: threadId } };
  if (seriesId) return { name: 'Series', params: { seriesId } };
  if (reservationId) return { name: 'ReservationDetail', params: { reservationId } };
  return null;
}
