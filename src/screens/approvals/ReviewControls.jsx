import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useStatusChange } from '../../hooks/reservations/useStatusChange';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { useReviewContext } from './ReviewProvider';

// The buttons share a row equally, and stack when a large font makes them wider than half of it.
const MIN_BUTTON_WIDTH = 110;

/**
 * Reject and Approve for one pending reservation, or for several occurrences of one series.
 * It needs a ReviewProvider above it. `subject` is added to the names that screen readers speak.
 */
export function ReviewControls({ reservations, subject, isCompact = false, isPrimary = true }) {
  const { t, formatError } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const toast = useToast();
  const isOffline = useIsOffline();
  const review = useReviewContext();
  const approval = useStatusChange('approve');
  // A blocked request can still be sent: the conflict may be gone, and the server decides.
  const isBlocked = reservations.every(({ conflict }) => conflict);

  async function approve() {
    if (!review.acceptApprovalPress()) return;
    const { data: results, error } = await approval.run(reservations);
    // A toast, because a refusal can remove this control when the list reloads.
    if (error) toast.showError(formatError(error));
    if (results) review.reportResults('approve', results);
  }

  function getButtonProps(action) {
    const label = t(`approvals.${action}`, { count: reservations.length });
    const name = subject ? `${label}, ${subject}` : label;
    const style = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
    return { label, 'aria-label': name, isCompact, style };
  }

  return (
    <View style={styles.row}>
      <Button
        {...getButtonProps('reject')}
        variant="danger"
        isDisabled={isOffline || approval.isPending}
        onPress={() => review.openRejectForm(reservations)}
      />
      <Button
        {...getButtonProps('approve')}
        variant={isPrimary && !isBlocked ? 'primary' : 'secondary'}
        icon={reservations.length === 1 ? 'check' : undefined}
        isBusy={approval.isPending}
        isDisabled={isOffline}
        onPress={approve}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
