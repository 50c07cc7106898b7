import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLine } from '../../../components/IconLine';
import { OccurrenceRow } from '../../../components/reservations/OccurrenceRow';
import { Touchable } from '../../../components/Touchable';
import { useHighlightStyle } from '../../../components/useHighlightStyle';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { formatClosureSummary } from '../../../utils/reservations/closures';
import { isException } from '../../../utils/reservations/seriesPattern';
import { isPending } from '../../../utils/reservations/statuses';
import { countMinutes, toTimeRange } from '../../../utils/time/timeRanges';
import { ReviewControls } from '../../approvals/ReviewControls';
import { ReviewFlags } from '../../approvals/ReviewFlags';

/** The length of an occurrence that differs from `typical`, and its description when that differs. */
function formatException(reservation, typical, { t, formatDuration }) {
  const { description } = reservation;
  return [
    t('series.exception'),
    formatDuration(countMinutes(toTimeRange(reservation))),
    description !== typical.description && (description ?? t('series.noDescription')),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One date of a series. `typical` is the occurrence that the summary above describes. */
export const OccurrenceItem = memo(function OccurrenceItem({
  reservation,
  typical,
  canReview,
  isHighlighted,
  now,
  onOpen,
}) {
  const formatters = useFormatters();
  const { t, formatInterval, formatShortDate } = formatters;
  const highlightStyle = useHighlightStyle(isHighlighted);
  const { start, end, status, rejectReason, conflict } = reservation;
  const isUnderReview = canReview && isPending(reservation);
  const exceptionText =
    isException(reservation, typical) && formatException(reservation, typical, formatters);
  const closureText = !(isUnderReview && conflict) && formatClosureSummary(reservation, t);
  const label = [
    formatInterval(start, end),
    exceptionText,
    closureText,
    t(`common.status.${status}`),
  ];

  return (
    <>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onOpen(reservation)}
        style={[styles.row, highlightStyle]}
      >
        <OccurrenceRow reservation={reservation} detail={rejectReason} />
        {exceptionText && <IconLine icon="pencil-outline" color="warning" text={exceptionText} />}
        {closureText && <IconLine icon="alert-outline" color="warning" text={closureText} />}
      </Touchable>
      {isUnderReview && (
        <View style={styles.review}>
          <ReviewFlags isEditFlagHidden reservations={[reservation]} now={now} />
          <ReviewControls
            isCompact
            isPrimary={false}
            reservations={[reservation]}
            subject={formatShortDate(start)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  review: { gap: spacing.sm, paddingBottom: spacing.md },
});
