import { createTimeFormatters } from './createTimeFormatters';

/** For each field error code whose text has values: those values, from the error's `params`. */
function createFieldErrorValues({ t, formatDuration, formatInterval, formatOpeningPeriod }) {
  const formatMinutes = (count) => t('time.minutes', { count });

  return {
    too_short: ({ minLength }) => ({ count: minLength }),
    too_long: ({ maxLength }) => ({ count: maxLength }),
    duration_below_minimum: ({ minMinutes }) => ({ limit: formatMinutes(minMinutes) }),
    duration_above_maximum: ({ maxMinutes }) => ({ limit: formatMinutes(maxMinutes) }),
    buffer_conflict: ({ bufferMinutes }) => ({ limit: formatMinutes(bufferMinutes) }),
    too_far_ahead: ({ maxAdvanceDays }) => ({ limit: t('time.days', { count: maxAdvanceDays }) }),
    range_too_long: ({ maxDays }) => ({ limit: t('time.days', { count: maxDays }) }),
    quota_exceeded: ({ quotaMinutes, remainingMinutes }) => ({
      limit: formatDuration(quotaMinutes),
      remaining: formatDuration(remainingMinutes),
    }),
    in_blackout: ({ reason, start, end }) => ({ reason, interval: formatInterval(start, end) }),
    outside_opening_hours: ({ hours, timeZone }) => ({
      context: hours.length === 0 ? 'closed' : undefined,
      hours: hours.map(formatOpeningPeriod).join(', '),
      timeZone,
    }),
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
  function formatError({ code, fieldErrors = {} }) {
    const [fieldError] = Object.values(fieldErrors);
    return fieldError ? formatFieldError(fieldError) : t([`errors.${code}`, 'errors.unknown']);
  }

  /** `formatError` for a write. The cause of an outage is stated only while the outage lasts. */
  function formatWriteError(error, isOffline) {
    return error.isOfflineCause && !isOffline ? t('common.unansweredWrite') : formatError(error);
  }

  return { t, language, ...timeFormatters, formatFieldError, formatError, formatWriteError };
}
