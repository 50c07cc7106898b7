import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DayBar } from '../../components/DayBar';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateSpan } from '../../i18n/formatRecurrence';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { findTypicalOccurrence, isException } from '../../utils/reservations/seriesPattern';
import { countMinutes, toTimeRange } from '../../utils/time/timeRanges';
import { isSameDate, toDateString } from '../../utils/time/wallClock';
import { ChangedDates } from './ChangedDates';
import { ReviewControls } from './ReviewControls';
import { ReviewFlags } from './ReviewFlags';

/** The text after the resource's name (`times`), and the line under it (`dates`). */
function describeSchedule(reservations, { start, end }, formatters) {
  const { formatDay, formatDuration, formatInterval, formatTimeRange } = formatters;
  const duration = formatDuration(countMinutes(toTimeRange({ start, end })));

  if (reservations.length > 1) {
    const dates = formatDateSpan(reservations, formatters);
    return { times: formatTimeRange(start, end), dates: `${dates} · ${duration}` };
  }
  return isSameDate(start, end)
    ? { times: formatTimeRange(start, end), dates: `${formatDay(start)} · ${duration}` }
    : { times: duration, dates: formatInterval(start, end) };
}

function GroupTags({ names = [] }) {
  const { t } = useFormatters();
  if (names.length === 0) return null;
  return (
    <View
      accessible
      aria-label={t('approvals.groups', { names: names.join(', ') })}
      style={styles.groups}
    >
      {names.map((name) => (
        <Tag key={name} icon="account-group-outline" label={name} />
      ))}
    </View>
  );
}

/** One request of the queue: a reservation, or the pending occurrences of a series. */
export const ApprovalCard = memo(function ApprovalCard({ reservations, now, onOpen }) {
  const formatters = useFormatters();
  const { t, formatAge } = formatters;
  const [first] = reservations;
  const isSeries = reservations.length > 1;
  const typical = findTypicalOccurrence(reservations);
  const exceptions = isSeries ? reservations.filter((row) => isException(row, typical)) : [];
  const { times, dates } = describeSchedule(reservations, typical, formatters);

  return (
    <Card>
      <Touchable onPress={() => onOpen(reservations)} style={styles.summary}>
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
        <GroupTags names={first.userGroups} />
        <View>
          <Text variant="heading">
            {first.resourceName} · {times}
          </Text>
          <Text variant="caption" color="secondaryText">
            {dates}
          </Text>
          {typical.description ? (
            <Text numberOfLines={3} style={styles.description}>
              {typical.description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <DayBar
        date={toDateString(typical.start)}
        availability={typical.availability}
        selection={typical}
        now={now}
      />
      {exceptions.length > 0 && (
        <ChangedDates
          title={t('series.exceptions', { count: exceptions.length })}
          reservations={exceptions}
        />
      )}
      <ReviewFlags reservations={reservations} now={now} />
      {isSeries && (
        <LinkRow
          icon="repeat"
          label={t('approvals.reviewDates')}
          onPress={() => onOpen(reservations)}
        />
      )}
      <ReviewControls isCompact reservations={reservations} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  requester: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  description: { marginTop: spacing.xs },
});
