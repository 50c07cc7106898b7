import { isInstantFor, isRestricted } from '../../../utils/resources/resourceAccess';
import { groupOpeningHours } from './openingHours';

function formatOpeningHours(openingHours, { formatWeekday, formatOpeningPeriod }) {
  return groupOpeningHours(openingHours)
    .map(({ firstWeekday, lastWeekday, periods }) => {
      const weekdays = [...new Set([firstWeekday, lastWeekday])].map((day) => formatWeekday(day));
      return `${weekdays.join('–')} ${periods.map(formatOpeningPeriod).join(', ')}`;
    })
    .join('\n');
}

function listApprovalFacts(resource, { t }) {
  const names = resource.administrators.map(({ displayName }) => displayName).join(', ');
  const icon = 'shield-account-outline';
  if (!isInstantFor(resource) || isRestricted(resource)) {
    return [
      { icon, text: names ? t('resources.reviewedBy', { names }) : t('resources.noReviewer') },
    ];
  }
  return [
    { icon: 'lightning-bolt', text: t('resources.rules.instant') },
    names && { icon, text: t('resources.managedBy', { names }) },
  ];
}

/**
 * A resource's location, its reviewers and the rules that are on, as `{icon, text}`. `foreignTimeZone` is the
 * zone of the opening hours when it is not the device's.
 */
export function listResourceFacts(resource, foreignTimeZone, formatters) {
  const { location, rules } = resource;
  const { t, formatDuration } = formatters;
  const { openingHours, bufferMinutes, maxAdvanceDays, weeklyQuotaMinutes } = rules;
  const { allowRelease, checkInMinutes, allowedGroups = [] } = rules;
  const hours = formatOpeningHours(openingHours, formatters);

  return [
    location && { icon: 'map-marker-outline', text: location },
    ...listApprovalFacts(resource, formatters),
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
    checkInMinutes && {
      icon: 'account-check-outline',
      text: t('resources.rules.checkIn', { duration: formatDuration(checkInMinutes) }),
    },
    allowRelease && { icon: 'backup-restore', text: t('resources.rules.release') },
    allowedGroups.length > 0 &&
      !isRestricted(resource) && {
        icon: 'account-group-outline',
        text: t('resources.rules.groups', { groups: allowedGroups.join(', ') }),
      },
  ].filter(Boolean);
}
