import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OccurrenceRow } from '../../../components/reservations/OccurrenceRow';
import { ReviewFlags } from '../../../components/reservations/ReviewFlags';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { ReviewControls } from '../../approvals/ReviewControls';

/** `queueRow` is the occurrence's row in the approval queue, which has its conflicts. */
export const OccurrenceItem = memo(function OccurrenceItem({
  reservation,
  queueRow,
  canReview,
  now,
  onOpen,
}) {
  const { t, formatInterval, formatShortDate } = useFormatters();
  const { start, end, status, rejectReason } = reservation;
  const reviewedRows = [{ ...queueRow, ...reservation }];

  return (
    <>
      <Touchable
        aria-label={`${formatInterval(start, end)}, ${t(`common.status.${status}`)}`}
        onPress={() => onOpen(reservation)}
        style={styles.row}
      >
        <OccurrenceRow reservation={reservation} detail={rejectReason} />
      </Touchable>
      {canReview && status === 'pending' && (
        <View style={styles.review}>
          <ReviewFlags reservations={reviewedRows} now={now} />
          <ReviewControls
            isCompact
            isPrimary={false}
            reservations={reviewedRows}
            subject={formatShortDate(start)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  review: { gap: spacing.sm, paddingBottom: spacing.md },
});
