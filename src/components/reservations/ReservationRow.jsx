import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { formatClosureSummary } from '../../utils/reservations/closures';
import { capitalizeText } from '../../utils/text';
import { countDaysBetween } from '../../utils/time/wallClock';
import { IconLine } from '../IconLine';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHighlightStyle } from '../useHighlightStyle';
import { useIsNarrow } from '../useIsNarrow';
import { StatusLabel } from './StatusLabel';

/** A time, with "+1" or "−2" raised after it when it lies on another day than `date`. */
function RowTime({ instant, date, ...textProps }) {
  const { formatTime } = useFormatters();
  const dayOffset = countDaysBetween(date, instant);
  return (
    <View style={styles.time}>
      <Text {...textProps}>{formatTime(instant)}</Text>
      {dayOffset !== 0 && (
        <Text variant="microStrong" color="accent">
          {dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`}
        </Text>
      )}
    </View>
  );
}

/** A reservation in a list of the day `date`. `onPress` receives the reservation. */
export const ReservationRow = memo(function ReservationRow({
  reservation,
  date = reservation.start,
  title,
  subtitle,
  isHighlighted = false,
  isClosureHidden = false,
  onPress,
}) {
  const { t, formatClockChange, formatInterval, is24Hour } = useFormatters();
  const highlightStyle = useHighlightStyle(isHighlighted);
  const isStatusInline = !useIsNarrow();
  const { start, end, status } = reservation;
  const closureText = !isClosureHidden && formatClosureSummary(reservation, t);
  const clockChange = formatClockChange(start, end);
  const label = [
    title,
    subtitle,
    formatInterval(start, end),
    closureText,
    t(`common.status.${status}`),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(reservation)}
      style={[styles.row, highlightStyle]}
    >
      <View style={{ minWidth: is24Hour ? 52 : 72 }}>
        <RowTime instant={start} date={date} variant="strong" />
        <RowTime instant={end} date={date} variant="caption" color="secondaryText" />
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        {clockChange && <IconLine icon="update" text={capitalizeText(clockChange)} />}
        {closureText && (
          <IconLine icon="alert-outline" color="warning" text={closureText} numberOfLines={2} />
        )}
        {!isStatusInline && <StatusLabel status={status} style={styles.stackedStatus} />}
      </View>
      {isStatusInline && <StatusLabel status={status} style={styles.inlineStatus} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  time: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  texts: { flex: 1 },
  inlineStatus: { alignSelf: 'center' },
  stackedStatus: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
