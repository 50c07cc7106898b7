import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DayBar } from '../../components/DayBar';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ReviewFlags } from '../../components/reservations/ReviewFlags';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateSpan } from '../../i18n/formatRecurrence';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { haveSameTimes } from '../../utils/reservations/approvalRequests';
import { omitPendingRequest } from '../../utils/resources/availability';
import { countMinutes, toTimeRange } from '../../utils/time/timeRanges';
import { isSameDate, toDateString } from '../../utils/time/wallClock';
import { ReviewControls } from './ReviewControls';

/** The text after the resource's name (`times`), and the line under it (`dates`). */
function describeSchedule(reservations, formatters) {
  const { t, formatDay, formatDuration, formatInterval, formatTimeRange } = formatters;
  const [{ start, end }] = reservations;
  const duration = formatDuration(countMinutes(toTimeRange({ start, end })));

  if (reservations.length > 1) {
    const dates = formatDateSpan(reservations, formatters);
    return haveSameTimes(reservations)
      ? { times: formatTimeRange(start, end), dates: `${dates} · ${duration}` }
      : { times: t('approvals.timesVary'), dates };
  }
  return isSameDate(start, end)
    ? { times: formatTimeRange(start, end), dates: `${formatDay(start)} · ${duration}` }
    : { times: duration, dates: formatInterval(start, end) };
}

/** One request of the queue: a reservation, or the pending occurrences of a series. */
export const ApprovalCard = memo(function ApprovalCard({ reservations, now, onOpen }) {
  const formatters = useFormatters();
  const { t, formatAge } = formatters;
  const [first] = reservations;
  const { times, dates } = describeSchedule(reservations, formatters);

  return (
    <Card>
      <Touchable onPress={() => onOpen(first)} style={styles.summary}>
        <View style={styles.requester}>
          <Avatar name={first.userDisplayName} />
          <View style={styles.names}>
            <Text variant="strong">{first.userDisplayName}</Text>
            <Text variant="caption" color="secondaryText">
              {t('approvals.requested', { age: formatAge(first.createdAt, now) })}
            </Text>
          </View>
          <Icon name="chevron-right" size={20} />
        </View>
        <View>
          <Text variant="heading">
            {first.resourceName} · {times}
          </Text>
          <Text variant="caption" color="secondaryText">
            {dates}
          </Text>
          {first.description ? (
            <Text numberOfLines={3} style={styles.description}>
              {first.description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <DayBar
        date={toDateString(first.start)}
        availability={omitPendingRequest(first.availability, first.id)}
        selection={first}
        now={now}
      />
      <ReviewFlags reservations={reservations} now={now} />
      {reservations.length > 1 && (
        <LinkRow icon="repeat" label={t('approvals.reviewDates')} onPress={() => onOpen(first)} />
      )}
      <ReviewControls isCompact reservations={reservations} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  requester: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  description: { marginTop: spacing.xs },
});
