import dayjs from 'dayjs';

import { createSyncContext } from '../../tests/support/createSyncContext';
import { MAX_REMINDER_COUNT } from '../queries/reminders';
import { reconcileReminders } from './reminders';

function buildReservation(id, start) {
  const end = dayjs(start).add(1, 'hour').toISOString();
  return { id, resourceName: 'Boardroom', start: dayjs(start).toISOString(), end };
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
      body: 'Mon 11 Jan, 11:00\u00a0– 12:00',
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

test('a reminder whose time has passed is not scheduled', async () => {
  await reconcile([buildReservation(5, '2027-01-11T09:40')]);
  expect(context.notifications.scheduled).toEqual([]);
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
