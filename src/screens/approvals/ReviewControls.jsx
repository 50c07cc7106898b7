import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useStatusChange } from '../../hooks/reservations/useStatusChange';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { useReviewContext } from './ReviewProvider';

/**
 * Reject and Approve for one pending reservation, or for several occurrences of one series.
 * It needs a ReviewProvider above it. `subject` is added to the names that screen readers speak.
 */
export function ReviewControls({ reservations, subject, isCompact = false, isPrimary = true }) {
  const { t, formatError } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const review = useReviewContext();
  const approval = useStatusChange('approve');
  // A blocked request can still be sent: the conflict may be gone, and the server decides.
  const isBlocked = reservations.every(({ conflict }) => conflict);

  async function approveReservations() {
    const { data, error } = await approval.run(reservations);
    // A toast, because a refusal can remove this control when the list reloads.
    if (error) toast.showError(formatError(error));
    if (data) review.reportApproval(data);
  }

  function getButtonProps(action) {
    const label = t(`approvals.${action}`, { count: reservations.length });
    const name = subject ? `${label}, ${subject}` : label;
    return { label, 'aria-label': name, isCompact, ...review.guardProps };
  }

  return (
    <ButtonRow>
      <Button
        {...getButtonProps('reject')}
        variant="danger"
        isDisabled={isOffline || approval.isPending}
        onPress={() => review.openRejectForm({ reservations })}
      />
      <Button
        {...getButtonProps('approve')}
        variant={isPrimary && !isBlocked ? 'primary' : 'secondary'}
        icon={reservations.length === 1 ? 'check' : undefined}
        isBusy={approval.isPending}
        isDisabled={isOffline}
        onPress={approveReservations}
      />
    </ButtonRow>
  );
}
