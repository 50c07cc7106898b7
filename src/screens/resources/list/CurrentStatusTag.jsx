import { Tag } from '../../../components/Tag';
import { useFormatters } from '../../../i18n/useFormatters';
import { isSameDate } from '../../../utils/time/wallClock';

const STATE_TONES = { free: 'success', busy: 'brand', requested: 'warning', closed: 'neutral' };

/** "Free until 10:00", "Busy until Tue 12 Jan" or "Free today", for a `getCurrentStatus` result. */
export function formatCurrentStatus({ state, until }, now, { t, formatTime, formatShortDate }) {
  if (until === null) return t(`resources.status.${state}Today`);
  return isSameDate(now, until)
    ? t(`resources.status.${state}Until`, { time: formatTime(until) })
    : t(`resources.status.${state}UntilDate`, { date: formatShortDate(until) });
}

export function CurrentStatusTag({ status, now }) {
  const label = formatCurrentStatus(status, now, useFormatters());
  return <Tag tone={STATE_TONES[status.state]} label={label} />;
}
