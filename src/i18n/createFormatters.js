import { countMinutes, getDayRange, intersectRanges, toTimeRange } from '../utils/time/timeRanges';
import { MINUTES_PER_HOUR } from '../utils/time/timeUnits';
import { toDateString } from '../utils/time/wallClock';
import { createTimeFormatters } from './createTimeFormatters';

// Above this, a limit is hard to read in minutes alone.
const MAX_PLAIN_MINUTES = 2 * MINUTES_PER_HOUR;

/** The parts of `openIntervals` that lie on the device-local day of `start`. */
function listLocalOpenRanges({ start, openIntervals }) {
  const day = getDayRange(toDateString(start));
  return openIntervals
    .map((interval) => intersectRanges(toTimeRange(interval), day))
    .filter((range) => countMinutes(range) > 0);
}

/** For each field error code whose text has values: those values, from the error's `params`. */
function createFieldErrorValues({ t, formatDuration, formatInterval, formatTimeRange }) {
  const formatMinutes = (count) => t('time.minutes', { count });

  return {
    too_short: ({ minLength }) => ({ count: minLength }),
    too_long: ({ maxLength }) => ({ count: maxLength }),
    duration_below_minimum: ({ minMinutes }) => ({ limit: formatMinutes(minMinutes) }),
    duration_above_maximum: ({ maxMinutes }) => ({
      context: maxMinutes > MAX_PLAIN_MINUTES ? 'long' : undefined,
      limit: formatMinutes(maxMinutes),
      duration: formatDuration(maxMinutes),
    }),
    buffer_conflict: ({ bufferMinutes }) => ({ limit: formatMinutes(bufferMinutes) }),
    too_far_ahead: ({ maxAdvanceDays }) => ({ limit: t('time.days', { count: maxAdvanceDays }) }),
    range_too_long: ({ maxDays }) => ({ limit: t('time.days', { count: maxDays }) }),
    quota_exceeded: ({ quotaMinutes, remainingMinutes }) => ({
      limit: formatDuration(quotaMinutes),
      remaining: formatDuration(remainingMinutes),
    }),
    not_in_allowed_group: ({ groups }) => ({ groups: groups.join(', ') }),
    in_blackout: ({ reason, start, end }) => ({ reason, interval: formatInterval(start, end) }),
    outside_opening_hours(params) {
      const ranges = params.openIntervals ? listLocalOpenRanges(params) : null;
      // A server that sends no `openIntervals` states the hours in its own zone only.
      if (!ranges) return { context: 'unstated' };
      return {
        context: ranges.length === 0 ? 'closed' : undefined,
        hours: ranges.map(({ start, end }) => formatTimeRange(start, end)).join(', '),
      };
    },
  };
}

/** `t`, the time formatters and the error formatters for the current language of `i18n`. */
export function createFormatters(i18n, is24Hour) {
  const { language } = i18n;
  const t = i18n.getFixedT(language);
  const timeFormatters = createTimeFormatters({ t, language, is24Hour });
  const fieldErrorValues = createFieldErrorValues({ t, ...timeFormatters });

  function formatFieldError({ code, params }) {
    const values = fieldErrorValues[code]?.(params) ?? { ...params };
    return t([`fieldErrors.${code}`, 'fieldErrors.invalid'], values);
  }

  /** The text for an ApiError. A validation failure is described by its first field error. */
  function formatError({ code, params, fieldErrors = {} }) {
    const [fieldError] = Object.values(fieldErrors);
    if (fieldError) return formatFieldError(fieldError);
    if (code === 'rate_limited' && params?.retryAfterSeconds) {
      const duration = t('time.minutes', { count: Math.ceil(params.retryAfterSeconds / 60) });
      return t('errors.rate_limited_timed', { duration });
    }
    return t([`errors.${code}`, 'errors.unknown']);
  }

  /** `formatError` for a write. The cause of an outage is stated only while the outage lasts. */
  function formatWriteError(error, isOffline) {
    return error.isOfflineCause && !isOffline ? t('common.unansweredWrite') : formatError(error);
  }

  return { t, language, ...timeFormatters, formatFieldError, formatError, formatWriteError };
}
