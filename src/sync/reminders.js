import { MAX_REMINDER_COUNT } from '../queries/reminders';
import { createTaskQueue } from '../utils/createTaskQueue';
import { MINUTE_MS } from '../utils/time/timeUnits';

const ID_PREFIX = 'reminder-';

// At module level, because the app and the background poll can run in one process.
const enqueueTask = createTaskQueue();

function buildReminders(reservations, reminderMinutes, { t, formatInterval }) {
  if (reminderMinutes === null) return [];
  const duration = t('time.minutes', { count: reminderMinutes });
  return reservations
    .filter(({ start }) => Date.parse(start) > Date.now())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, resourceName, start, end }) => ({
      id: ID_PREFIX + id,
      title: t('inbox.reminderTitle', { resourceName, duration }),
      body: formatInterval(start, end),
      data: { reservationId: id },
      date: new Date(Date.parse(start) - reminderMinutes * MINUTE_MS),
    }));
}

/** The text states the start and the lead time, so equal text implies an equal date. */
function includesReminder(reminders, { id, title, body }) {
  return reminders.some((other) => other.id === id && other.title === title && other.body === body);
}

/** Makes the scheduled reminders match `reservations`, the preference and the language. */
export function reconcileReminders({ runtime, account, reservations }) {
  const { notifications } = runtime.services;
  return enqueueTask(async () => {
    const { reminderMinutes } = runtime.preferencesStore.getState();
    const expected = buildReminders(reservations, reminderMinutes, runtime.getFormatters());
    const scheduled = await notifications.listScheduled();

    // An overdue reminder stays until its reservation starts: Android can deliver it late.
    for (const reminder of scheduled.filter(({ id }) => id.startsWith(ID_PREFIX))) {
      if (!includesReminder(expected, reminder)) await notifications.cancelScheduled(reminder.id);
    }
    if ((await notifications.getPermission()) !== 'granted') return;

    for (const reminder of expected) {
      const isMissing = reminder.date > Date.now() && !includesReminder(scheduled, reminder);
      if (isMissing && !account.signal.aborted) await notifications.schedule(reminder);
    }
  });
}
