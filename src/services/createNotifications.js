import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const UPDATES_CHANNEL_ID = 'updates';
const REMINDERS_CHANNEL_ID = 'reminders';
// From Android 12, exact alarms are a setting of their own, which is off by default from 14.
const EXACT_ALARM_API_LEVEL = 31;

/** Android 13 reports "denied" before the first prompt, so canAskAgain decides. */
function convertPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function submitNotification({ id, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

async function configureChannels({ updatesName, remindersName }) {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: updatesName,
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: remindersName,
    importance,
    showBadge: false,
  });
}

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    title,
    body,
    data,
  }));
}

async function listPresented() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.map(({ request }) => ({
    id: request.identifier,
    data: request.content.data,
  }));
}

async function setBadgeCount(count) {
  // On Android, setting 0 also dismisses every presented notification, reminders included.
  if (count !== (await Notifications.getBadgeCountAsync())) {
    await Notifications.setBadgeCountAsync(count);
  }
}

async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.setBadgeCountAsync(0);
}

function subscribeToResponses(listener) {
  function deliverResponse(response) {
    // The library keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) deliverResponse(coldStartResponse);
  return () => subscription.remove();
}

/** Local notifications only: no push token is ever requested. */
export function createNotifications() {
  // Without a handler, a notification raised in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },
    configureChannels,
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
    openExactAlarmSetting: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
        Linking.openSettings(),
      ),
    present: (notification) => submitNotification(notification, { channelId: UPDATES_CHANNEL_ID }),
    schedule: (notification) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.date,
        channelId: REMINDERS_CHANNEL_ID,
      }),
    listScheduled,
    listPresented,
    cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    clearAll,
    setBadgeCount,
    subscribeToResponses,
  };
}
