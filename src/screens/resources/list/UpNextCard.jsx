import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useOpenReservation } from '../../../hooks/reservations/useOpenReservation';
import { useOwnReservations } from '../../../hooks/reservations/useOwnReservations';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes, spacing } from '../../../theme';
import { formatClosureSummary } from '../../../utils/reservations/closures';
import { isPending } from '../../../utils/reservations/statuses';
import { isSameDate } from '../../../utils/time/wallClock';
import { ReservationActions } from '../../reservations/actions/ReservationActions';
import { findUpNext } from './upNext';

/** "Now · until 11:00" or "Tomorrow · 09:00 – 10:00" */
function formatPeriod({ start, end }, now, formatters) {
  const { t, formatDay, formatTime, formatDateTime, formatTimeRange } = formatters;
  if (Date.parse(start) <= now) {
    return t('resources.upNext.now', {
      time: isSameDate(end, now) ? formatTime(end) : formatDateTime(end),
    });
  }
  const times = isSameDate(start, end) ? formatTimeRange(start, end) : formatTime(start);
  return `${formatDay(start)} · ${times}`;
}

/** "Head office · Check in by 09:45" */
function formatDetails(reservation, { t, formatTime }) {
  const { resourceLocation, description, checkInDeadline, checkedInAt } = reservation;
  const checkInText = checkInDeadline
    ? t('actions.checkInBy', { time: formatTime(checkInDeadline) })
    : checkedInAt && t('actions.checkedIn');
  return [resourceLocation, checkInText || description].filter(Boolean).join(' · ');
}

function getWarning(reservation, { t }) {
  if (reservation.closure) {
    return { icon: 'alert-outline', label: formatClosureSummary(reservation, t) };
  }
  return isPending(reservation)
    ? { icon: 'clock-outline', label: t('resources.upNext.pending') }
    : null;
}

function MoreTodayLink({ count }) {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const label = t('resources.upNext.moreToday', { count });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('MyReservations')}
      style={styles.moreLink}
    >
      <Text variant="caption" color="secondaryOnBrand">
        {useIsNarrow() ? `+${count}` : label}
      </Text>
      <Icon name="chevron-right" size={18} color="secondaryOnBrand" />
    </Touchable>
  );
}

/** The user's current or next reservation, with the actions that apply. Nothing without one. */
export function UpNextCard({ now }) {
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const openReservation = useOpenReservation();
  const upNext = findUpNext(useOwnReservations().items ?? [], now);
  if (!upNext) return null;

  const { reservation, end, moreTodayCount } = upNext;
  const period = formatPeriod({ start: reservation.start, end }, now, formatters);
  const details = formatDetails(reservation, formatters);
  const warning = getWarning(reservation, formatters);

  return (
    <Card variant="hero" style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.top}>
        <Touchable
          aria-label={formatters.t('resources.upNext.label', { name: reservation.resourceName })}
          aria-valuetext={[period, details, warning?.label].filter(Boolean).join(', ')}
          onPress={() => openReservation(reservation)}
          style={styles.summary}
        >
          <Text variant="overline" color="accentOnBrand">
            {period}
          </Text>
          <Text
            aria-hidden
            variant={isNarrow ? 'heading' : 'title'}
            color="onBrand"
            numberOfLines={2}
          >
            {reservation.resourceName}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="secondaryOnBrand" numberOfLines={2}>
              {details}
            </Text>
          )}
          {warning && <Tag tone="warning" style={styles.warning} {...warning} />}
        </Touchable>
        {moreTodayCount > 0 && <MoreTodayLink count={moreTodayCount} />}
      </View>
      <ReservationActions isOnBrand isCompact reservation={reservation} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  narrowCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  summary: { flex: 1, gap: 2 },
  warning: { alignSelf: 'flex-start', marginTop: spacing.xs },
  // The negative margins align the link's text with the overline and keep its touch target.
  moreLink: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -13,
    marginRight: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
