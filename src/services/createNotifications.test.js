import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getBadgeCountAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'reminder-7', title: 'Boardroom', body: 'At 10:00', data: { refId: 7 } };

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['never asked on iOS', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['never asked on Android 13', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['refused for good', { status: 'denied', canAskAgain: false }, 'denied'],
  ['turned off by Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('a permission that was %s is reported as such', async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('a notification raised in the foreground shows a banner', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('channels are created on Android only', async () => {
  await notifications.configureChannels({ updatesName: 'Noutăți', remindersName: 'Mementouri' });

  const names = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(names).toEqual(Platform.select({ android: ['Noutăți', 'Mementouri'], ios: [] }));
});

test('a reminder is scheduled for its date on the reminders channel', async () => {
  const date = new Date('2027-01-11T07:45:00Z');

  await notifications.schedule({ ...REMINDER, date });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date, channelId: 'reminders' } }),
  );
});

test('a scheduled notification is listed as it was given', async () => {
  await notifications.schedule({ ...REMINDER, date: new Date() });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('a changed badge count is set', async () => {
  Notifications.getBadgeCountAsync.mockResolvedValue(2);

  await notifications.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

test('an unchanged badge count of 0 is not set, which would dismiss reminders', async () => {
  Notifications.getBadgeCountAsync.mockResolvedValue(0);

  await notifications.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is delivered to the first subscriber only', () => {
  const response = { notification: { request: { content: { data: REMINDER.data } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifications.subscribeToResponses(listener)();
  notifications.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});
