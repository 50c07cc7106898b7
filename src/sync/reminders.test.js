import dayjs from 'dayjs';

import { createSyncContext } from '../../tests/support/createSyncContext';
import { MAX_REMINDER_COUNT } from './buildReminders';
import { reconcileReminders } from './reminders';

function buildReservation(id, start, values) {
  const end = dayjs(start).add(1, 'hour').toISOString();
  const resource = { resourceId: 1, resourceName: 'Boardroom' };
  return { id, ...resource, status: 'approved', start: dayjs(start).toISOString(), end, ...values };
}

const MEETING = buildReservation(5, '2027-01-11T11:00');

let context;
const reconcile = (reservations) => reconcileReminders({ ...context, reservations });
const setPreferences = (preferences) => context.runtime.preferencesStore.setState(preferences);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:30') });
  context = createSyncContext();
});
afterEach(() => jest.useRealTimers());

test('a reminder is scheduled 15 minutes before the start by default', async () => {
  await reconcile([MEETING]);
  expect(context.notifications.scheduled).toEqual([
    {
      id: 'reminder-5',
      title: 'Boardroom in 15 minutes',
      body: 'Mon\u00a011\u00a0Jan, 11:00\u00a0– 12:00',
      data: { reservationId: 5 },
      date: new Date('2027-01-11T10:45'),
    },
  ]);
});

test('another lead time moves the reminder', async () => {
  await reconcile([MEETING]);
  setPreferences({ reminderMinutes: 60 });
  await reconcile([MEETING]);
  expect(context.notifications.scheduled).toMatchObject([{ date: new Date('2027-01-11T10:00') }]);
});

test('turning reminders off cancels them', async () => {
  await reconcile([MEETING]);
  setPreferences({ reminderMinutes: null });
  await reconcile([MEETING]);
  expect(context.notifications.scheduled).toEqual([]);
});

test('a reservation that left the list loses its reminder', async () => {
  await reconcile([MEETING]);
  await reconcile([]);
  expect(context.notifications.scheduled).toEqual([]);
});

test('an unchanged reminder is not scheduled again', async () => {
  await reconcile([MEETING]);
  const schedule = jest.spyOn(context.notifications, 'schedule');
  await reconcile([MEETING]);
  expect(schedule).not.toHaveBeenCalled();
});

test('a reservation approved inside the lead time is reminded of at once', async () => {
  await reconcile([buildReservation(5, '2027-01-11T09:40')]);
  expect(context.notifications.scheduled).toMatchObject([
    { title: 'Boardroom in 10 minutes', date: new Date('2027-01-11T09:30:03') },
  ]);
});

test('a lead time that has already begun keeps the reminder', async () => {
  const reservations = [buildReservation(5, '2027-01-11T10:00')];
  await reconcile(reservations);
  setPreferences({ reminderMinutes: 60 });
  await reconcile(reservations);
  expect(context.notifications.scheduled).toMatchObject([{ title: 'Boardroom in 30 minutes' }]);
});

test('a reminder that has been shown is not shown again', async () => {
  await reconcile([MEETING]);
  jest.setSystemTime(new Date('2027-01-11T10:50'));
  context.notifications.scheduled = [];
  await reconcile([MEETING]);
  expect(context.notifications.scheduled).toEqual([]);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['closed', { closure: { cause: 'inactive' } }],
  ['checked in to', { checkedInAt: '2027-01-11T07:30:00Z' }],
])('a reservation that is %s loses its reminder', async (_, changes) => {
  await reconcile([MEETING]);
  await reconcile([{ ...MEETING, ...changes }]);
  expect(context.notifications.scheduled).toEqual([]);
});

test('an extension has no reminder of its own', async () => {
  await reconcile([MEETING, buildReservation(6, '2027-01-11T12:00')]);
  expect(context.notifications.scheduled).toMatchObject([{ id: 'reminder-5' }]);
});

test('a due check-in is reminded of at the start', async () => {
  await reconcile([{ ...MEETING, checkInDeadline: dayjs('2027-01-11T11:10').toISOString() }]);
  expect(context.notifications.scheduled.at(-1)).toMatchObject({
    title: 'Check in to Boardroom',
    body: 'Without a check-in by 11:10, your reservation is released.',
    date: new Date('2027-01-11T11:00'),
  });
});

test('an overdue reminder that the system has yet to deliver is kept', async () => {
  await reconcile([MEETING]);
  jest.setSystemTime(new Date('2027-01-11T10:46'));
  await reconcile([MEETING]);
  expect(context.notifications.scheduled).toHaveLength(1);
});

test('only the earliest reservations within the limit of iOS get a reminder', async () => {
  const ids = Array.from({ length: 100 }, (_, index) => index + 1);
  await reconcile(ids.map((id) => buildReservation(id, dayjs().add(id, 'day'))));
  const remindedIds = context.notifications.scheduled.map(({ data }) => data.reservationId);
  expect(remindedIds).toEqual(ids.slice(0, MAX_REMINDER_COUNT));
  expect(remindedIds.length).toBeLessThanOrEqual(64);
});
