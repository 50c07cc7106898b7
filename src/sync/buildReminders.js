import { isApproved } from '../utils/reservations/statuses';
import { MINUTE_MS } from '../utils/time/timeUnits';

export const REMINDER_ID_PREFIX = 'reminder-';
// iOS keeps at most 64 scheduled notifications for an app.
export const MAX_REMINDER_COUNT = 60;

function buildReminder({ id, date, earliestDate, reservation, buildText }) {
  const shownAt = Math.max(date, earliestDate);
  return {
    id: REMINDER_ID_PREFIX + id,
    ...buildText(shownAt),
    data: { reservationId: reservation.id },
    date: new Date(shownAt),
    isLate: date < earliestDate,
  };
}

function buildStartReminder(reservation, { reminderMinutes, formatters, earliestDate }) {
  const { t, formatInterval, formatTime } = formatters;
  const { id, resourceName, start, end, checkInDeadline } = reservation;
  const startTime = Date.parse(start);
  if (startTime <= earliestDate) return null;

  function buildText(shownAt) {
    const duration = t('time.minutes', { count: Math.ceil((startTime - shownAt) / MINUTE_MS) });
    const lines = [formatInterval(start, end)];
    if (checkInDeadline) {
      lines.push(t('reminders.checkInBy', { time: formatTime(checkInDeadline) }));
    }
    return { title: t('reminders.startTitle', { resourceName, duration }), body: lines.join('\n') };
  }
  const date = startTime - reminderMinutes * MINUTE_MS;
  return buildReminder({ id, date, earliestDate, reservation, buildText });
}

function buildCheckInReminder(reservation, { formatters: { t, formatTime }, earliestDate }) {
  const { id, resourceName, start, checkInDeadline } = reservation;
  if (!checkInDeadline || Date.parse(checkInDeadline) <= earliestDate) return null;

  const buildText = () => ({
    title: t('reminders.checkInTitle', { resourceName }),
    body: t('reminders.checkInBody', { time: formatTime(checkInDeadline) }),
  });
  const date = Date.parse(start);
  return buildReminder({ id: `${id}-check-in`, date, earliestDate, reservation, buildText });
}

/**
 * The next reminders for the user's `reservations`: one before each start, and one at the start
 * while a check-in is due. None is dated before `options.earliestDate`; `isLate` marks those moved.
 */
export function buildReminders(reservations, options) {
  if (options.reminderMinutes === null) return [];
  const approvedRows = reservations.filter((row) => isApproved(row) && !row.closure);
  const isExtension = ({ resourceId, start }) =>
    approvedRows.some((row) => row.resourceId === resourceId && row.end === start);

  return approvedRows
    .filter((row) => !row.checkedInAt)
    .flatMap((row) => [
      isExtension(row) ? null : buildStartReminder(row, options),
      buildCheckInReminder(row, options),
    ])
    .filter(Boolean)
    .sort((a, b) => a.date - b.date)
    .slice(0, MAX_REMINDER_COUNT);
}
