import { createTaskQueue } from '../utils/createTaskQueue';
import { buildReminders, REMINDER_ID_PREFIX } from './buildReminders';

const DATES_NAME = 'reminderDates';
// A reminder whose time has passed is scheduled this far ahead, because its date must be ahead.
const LATE_DELAY_MS = 3000;

const enqueueTask = createTaskQueue();

/** The text states the start and the lead time, so equal text implies an equal date. */
function isSameReminder(first, second) {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

/**
 * Makes the scheduled reminders match the user's `reservations`, the preference and the language.
 * A reminder whose time has passed is shown at once, unless it has been shown before. `isForced`
 * also schedules the unchanged ones again.
 */
export function reconcileReminders({ runtime, account, reservations, isForced }) {
  const { notifications } = runtime.services;
  return enqueueTask(async () => {
    // By reminder id, the time in epoch milliseconds for which it was last scheduled.
    const previousDates = JSON.parse(await account.storage.getItem(DATES_NAME)) ?? {};
    const scheduled = await notifications.listScheduled();
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const earliestDate = Date.now() + LATE_DELAY_MS;
    const reminders = buildReminders(reservations, {
      reminderMinutes: runtime.preferencesStore.getState().reminderMinutes,
      formatters: runtime.getFormatters(),
      earliestDate,
    });

    const dates = {};
    for (const { isLate, ...reminder } of reminders) {
      const { id } = reminder;
      // It has been shown, or Android is about to deliver it late.
      const isIssued = isLate && previousDates[id] <= earliestDate;
      if (!isIssued && (!isPermitted || account.signal.aborted)) continue;
      dates[id] = isIssued ? previousDates[id] : reminder.date.getTime();
      const isScheduled = !isForced && scheduled.some((other) => isSameReminder(reminder, other));
      if (!isIssued && !isScheduled) await notifications.schedule(reminder);
    }

    const isObsolete = (id) => id.startsWith(REMINDER_ID_PREFIX) && !(id in dates);
    const scheduledIds = scheduled.map(({ id }) => id);
    for (const id of scheduledIds.filter(isObsolete)) await notifications.cancelScheduled(id);
    for (const id of Object.keys(previousDates).filter(isObsolete)) await notifications.dismiss(id);
    await account.storage.setItem(DATES_NAME, JSON.stringify(dates));
  });
}
