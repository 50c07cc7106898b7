import { capitalizeText } from '../../utils/text';

export function formatCapacity({ capacity }, { t }) {
  return capacity ? t('resources.seats', { count: capacity }) : null;
}

/** "Room · 12 seats · up to 2 h" */
export function formatResourceSummary(resource, formatters) {
  const { t, formatDuration } = formatters;
  return [
    capitalizeText(resource.type),
    formatCapacity(resource, formatters),
    t('resources.upTo', { duration: formatDuration(resource.maxBookingMinutes) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
