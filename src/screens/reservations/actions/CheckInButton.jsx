import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCheckIn } from './useReservationActions';

/** For a `reservation` whose check-in is open. The other props go to the Button. */
export function CheckInButton({ reservation, ...props }) {
  const { t, formatError } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const checkIn = useCheckIn();

  async function handlePress() {
    const { data, error } = await checkIn.run(reservation.id);
    // A toast, because a refusal removes this button when the reservation reloads.
    if (error) toast.showError(formatError(error));
    if (data) toast.showSuccess(t('actions.checkedIn'));
  }

  return (
    <Button
      icon="check"
      label={t('actions.checkIn')}
      isBusy={checkIn.isPending}
      isDisabled={isOffline}
      onPress={handlePress}
      {...props}
    />
  );
}
