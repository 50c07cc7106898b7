import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useOwnReservations } from '../../../hooks/reservations/useOwnReservations';
import { useFormatters } from '../../../i18n/useFormatters';
import { isCheckInOpen } from '../../../utils/reservations/reservationActions';
import { CheckInButton } from '../../reservations/actions/CheckInButton';

/** Offers Check in while one of the user's reservations of the resource waits for it. */
export function CheckInCard({ resourceId, now }) {
  const { t, formatTime, formatTimeRange } = useFormatters();
  const reservation = useOwnReservations().items?.find(
    (row) => row.resourceId === resourceId && isCheckInOpen(row, now),
  );
  if (!reservation) return null;

  const { start, end, checkInDeadline } = reservation;
  return (
    <Card>
      <Text>
        <Text variant="strong">
          {t('resources.yourReservation', { range: formatTimeRange(start, end) })}
        </Text>
        {`\n${t('actions.checkInBy', { time: formatTime(checkInDeadline) })}`}
      </Text>
      <CheckInButton reservation={reservation} />
    </Card>
  );
}
