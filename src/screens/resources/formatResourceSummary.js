import { capitalizeText } from '../../utils/text';

/** "Room · up to 2 h" */
export function formatResourceSummary({ type, maxBookingMinutes }, { t, formatDuration }) {
  return t('resources.summary', {
    type: capitalizeText(type),
    duration: formatDuration(maxBookingMinutes),
  });
}
