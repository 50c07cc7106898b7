import { groupOpeningHours } from './openingHours';

function formatOpeningHours(openingHours, { formatWeekday, formatOpeningPeriod }) {
  return groupOpeningHours(openingHours)
    .map(({ firstWeekday, lastWeekday, periods }) => {
      const weekdays = [...new Set([firstWeekday, lastWeekday])].map((day) => formatWeekday(day));
      return `${weekdays.join('–')} ${periods.map(formatOpeningPeriod).join(', ')}`;
    })
    .join('\n');
}

/**
 * A resource's reviewers and the rules that are on, as `{icon, text}`. `foreignTimeZone` is the
 * zone of the opening hours when it is not the device's.
 */
export function listResourceFacts({ administrators, rules }, foreignTimeZone, formatters) {
  const { t, formatDuration } = formatters;
  const { openingHours, bufferMinutes, maxAdvanceDays, weeklyQuotaMinutes } = rules;
  const names = administrators.map(({ displayName }) => displayName).join(', ');
  const hours = formatOpeningHours(openingHours, formatters);

  return [
    {
      icon: 'shield-account-outline',
      text: names ? t('resources.reviewedBy', { names }) : t('resources.noReviewer'),
    },
    hours && {
      icon: 'clock-outline',
      text: foreignTimeZone ? `${hours} (${foreignTimeZone})` : hours,
    },
    bufferMinutes && {
      icon: 'timer-sand',
      text: t('resources.rules.buffer', { duration: formatDuration(bufferMinutes) }),
    },
    maxAdvanceDays && {
      icon: 'calendar-arrow-right',
      text: t('resources.rules.advance', { duration: t('time.days', { count: maxAdvanceDays }) }),
    },
    weeklyQuotaMinutes && {
      icon: 'gauge',
      text: t('resources.rules.quota', { duration: formatDuration(weeklyQuotaMinutes) }),
    },
  ].filter(Boolean);
}
