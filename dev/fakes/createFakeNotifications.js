/**
 * An in-memory notification centre. Beside the service's functions it exposes its state
 * (`presented`, `scheduled`, `badgeCount`, `permission`, `channelNames`) and `tap(id)`.
 */
export function createFakeNotifications({ permission = 'granted' } = {}) {
  const listeners = new Set();
  let coldStartData = null;

  const omitById = (notifications, id) => notifications.filter((item) => item.id !== id);

  const fake = {
    permission,
    presented: [],
    scheduled: [],
    badgeCount: 0,
    channelNames: null,
    hasExactAlarmSetting: false,

    /** Taps a presented or scheduled notification. With no subscriber, this is a cold start. */
    tap(id) {
      const { data } = [...fake.presented, ...fake.scheduled].find((item) => item.id === id);
      if (listeners.size === 0) coldStartData = data;
      listeners.forEach((listener) => listener(data));
    },

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    async configureChannels(channelNames) {
      fake.channelNames = channelNames;
    },
    async openExactAlarmSetting() {},
    // A repeated id is appended, so that a test sees a notification raised twice.
    async present(notification) {
      fake.presented = [...fake.presented, notification];
    },
    async schedule(notification) {
      fake.scheduled = [...omitById(fake.scheduled, notification.id), notification];
    },
    listScheduled: async () => fake.scheduled.map(({ date, ...notification }) => notification),
    listPresented: async () => fake.presented.map(({ id, data }) => ({ id, data })),
    async cancelScheduled(id) {
      fake.scheduled = omitById(fake.scheduled, id);
    },
    async dismiss(id) {
      fake.presented = omitById(fake.presented, id);
    },
    async clearAll() {
      Object.assign(fake, { presented: [], scheduled: [], badgeCount: 0 });
    },
    async setBadgeCount(count) {
      fake.badgeCount = count;
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      if (coldStartData) listener(coldStartData);
      coldStartData = null;
      return () => listeners.delete(listener);
    },
  };
  return fake;
}
