import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { isSameDate } from '../../utils/time/wallClock';
import { Text } from '../Text';
import { StatusLabel } from './StatusLabel';

/** One date of a series, with its times and status. `detail` is a remark under them. */
export function OccurrenceRow({ reservation: { start, end, status }, detail, detailColor }) {
  const { formatDateTime, formatShortDate, formatTime, formatTimeRange } = useFormatters();
  const isOneDay = isSameDate(start, end);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="strong">{formatShortDate(start)}</Text>
          <Text variant="caption" color="secondaryText">
            {isOneDay
              ? formatTimeRange(start, end)
              : `${formatTime(start)} – ${formatDateTime(end)}`}
          </Text>
        </View>
        <StatusLabel status={status} />
      </View>
      {detail ? (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
