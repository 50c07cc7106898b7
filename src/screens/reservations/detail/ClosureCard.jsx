import { Card } from '../../../components/Card';
import { useFormatters } from '../../../i18n/useFormatters';
import { toTimeRange } from '../../../utils/time/timeRanges';
import { countDaysBetween } from '../../../utils/time/wallClock';
import { ClosureNotice } from '../ClosureNotice';
import { SlotSuggestions } from '../SlotSuggestions';

/** The closure of a reservation. With `onSelectTime`, it also offers the nearest free times. */
export function ClosureCard({ reservation, onSelectTime }) {
  const { formatDateTime, formatDay, formatTime } = useFormatters();
  if (!onSelectTime) return <ClosureNotice reservation={reservation} />;

  // Every suggestion is as long as the reservation above, so its label omits the end.
  const formatStart = ({ start }) =>
    countDaysBetween(new Date(), start) <= 1
      ? `${formatDay(start)}, ${formatTime(start)}`
      : formatDateTime(start);

  return (
    <Card>
      <ClosureNotice reservation={reservation} />
      <SlotSuggestions
        resourceId={reservation.resourceId}
        selection={toTimeRange(reservation)}
        formatLabel={formatStart}
        onSelect={onSelectTime}
      />
    </Card>
  );
}
