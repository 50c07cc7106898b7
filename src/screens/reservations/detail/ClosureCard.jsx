import { Card } from '../../../components/Card';
import { ClosureNotice } from '../../../components/reservations/ClosureNotice';
import { toTimeRange } from '../../../utils/time/timeRanges';
import { SlotSuggestions } from '../SlotSuggestions';

/** The closure of a reservation. With `onSelectTime`, it also offers the nearest free times. */
export function ClosureCard({ reservation, onSelectTime }) {
  if (!onSelectTime) return <ClosureNotice reservation={reservation} />;
  return (
    <Card>
      <ClosureNotice reservation={reservation} />
      <SlotSuggestions
        resourceId={reservation.resourceId}
        selection={toTimeRange(reservation)}
        onSelect={onSelectTime}
      />
    </Card>
  );
}
