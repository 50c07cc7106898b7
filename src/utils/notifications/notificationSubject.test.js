import { getNotificationSubject, getSubjectRoute } from './notificationSubject';

const TIMES = { start: '2027-01-12T08:00:00Z', end: '2027-01-12T09:00:00Z' };

test.each([
  ['message_new', {}, { name: 'Thread', params: { resourceId: 7, messageId: 5 } }],
  ['reservation_new', {}, { name: 'ReservationDetail', params: { reservationId: 5 } }],
  [
    'reservation_reviewed',
    { seriesId: 3, occurrenceCount: 2 },
    { name: 'Series', params: { seriesId: 3, reservationId: 5 } },
  ],
  [
    'reservation_reviewed',
    { seriesId: 3, occurrenceCount: 1 },
    { name: 'ReservationDetail', params: { reservationId: 5 } },
  ],
  ['resource_closed', {}, { name: 'ReservationDetail', params: { reservationId: 5 } }],
  ['slot_available', TIMES, { name: 'ReservationForm', params: { resourceId: 7, ...TIMES } }],
  ['resource_retired', {}, null],
])('type %s with params %j leads to %j', (type, params, expectedRoute) => {
  const subject = getNotificationSubject({ type, params, refId: 5, resourceId: 7 });
  expect(getSubjectRoute(subject)).toEqual(expectedRoute);
});
