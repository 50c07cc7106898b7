import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HeroTitle } from '../../../components/HeroTitle';
import { Icon } from '../../../components/Icon';
import { StatusLabel } from '../../../components/reservations/StatusLabel';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { countMinutes, toTimeRange } from '../../../utils/time/timeRanges';
import { isSameDate } from '../../../utils/time/wallClock';

function SummaryLine({ icon, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="accentOnBrand" />
      <Text variant="label" color="onBrand" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function CheckInLine({ reservation: { checkedInAt, checkInDeadline } }) {
  const { t, formatTime } = useFormatters();
  if (!checkedInAt && !checkInDeadline) return null;
  const text = checkedInAt
    ? t('actions.checkedInAt', { time: formatTime(checkedInAt) })
    : t('actions.checkInBy', { time: formatTime(checkInDeadline) });
  return <SummaryLine icon="account-check-outline" text={text} />;
}

/** The status, resource, times, duration and check-in of a reservation. */
export function SummaryCard({ reservation }) {
  const { t, formatDay, formatTimeRange, formatDateTime, formatDuration } = useFormatters();
  const { status, resourceName, start, end } = reservation;
  const duration = formatDuration(countMinutes(toTimeRange(reservation)));

  return (
    <Card variant="hero">
      <StatusLabel status={status} style={styles.status} />
      <HeroTitle name={resourceName} />
      {isSameDate(start, end) ? (
        <>
          <SummaryLine icon="calendar-outline" text={formatDay(start)} />
          <SummaryLine icon="clock-outline" text={`${formatTimeRange(start, end)} · ${duration}`} />
        </>
      ) : (
        <>
          <SummaryLine
            icon="calendar-start-outline"
            text={t('detail.from', { time: formatDateTime(start) })}
          />
          <SummaryLine
            icon="calendar-end-outline"
            text={t('detail.until', { time: formatDateTime(end) })}
          />
          <SummaryLine icon="timer-sand" text={duration} />
        </>
      )}
      <CheckInLine reservation={reservation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
