import { getNotificationSubject, getSubjectRoute } from './notificationSubject';

test.each([
  ['message_new', {}, { name: 'Thread', params: { resourceId: 7 } }],
  ['reservation_new', {}, { name: 'ReservationDetail', params: { reservationId: 5 } }],
  ['reservation_reviewed', { seriesId: 3 }, { name: 'Series', params: { seriesId: 3 } }],
  ['resource_retired', {}, null],
])('type %s with params %j leads to %j', (type, params, expectedRoute) => {
  const subject = getNotificationSubject({ type, params, refId: 5, resourceId: 7 });
  expect(getSubjectRoute(subject)).toEqual(expectedRoute);
});
