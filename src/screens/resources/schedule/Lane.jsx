import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { getRemainingQuota, getSlotLimits } from '../../../utils/resources/availability';
import { getNowPercent } from '../../../utils/resources/dayBarLayout';
import { isRestricted } from '../../../utils/resources/resourceAccess';
import { getDayRange } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { formatCapacity } from '../formatResourceSummary';
import { ResourceName } from '../ResourceName';
import { BookingSegment, ClosedSegment, GapSegment } from './LaneSegment';
import { getSlotAt, listLaneSegments } from './scheduleLayout';

// Segments are in time order, for screen readers, so their stacking order is set by type.
const Z_INDICES = { gap: 0, closed: 1, pending: 2, approved: 3 };
const ROW_HEIGHT = sizes.touchTarget;
// Any number of requests can overlap, and one lane must not push the others off the screen.
const COLLAPSED_ROW_COUNT = 3;

/** A reservation takes the row `rowIndex`; a gap or a closure takes the lane's whole height. */
function getSegmentPosition({ type, left, width, rowIndex }) {
  return {
    left: `${left}%`,
    width: `${width}%`,
    top: (rowIndex ?? 0) * ROW_HEIGHT,
    height: rowIndex === undefined ? '100%' : ROW_HEIGHT,
    zIndex: Z_INDICES[type],
  };
}

/** Why the user cannot reserve the free time of a lane, or else the resource's capacity. */
function formatNote({ resource, availability, date, minMinutes }, formatters) {
  if (isRestricted(resource)) return formatters.t('resources.restriction.tag');
  const isQuotaUsed = getRemainingQuota(availability, getDayRange(date)) < minMinutes;
  return isQuotaUsed ? formatters.t('schedule.quotaUsed') : formatCapacity(resource, formatters);
}

/** One resource's day on `axis`: its name, then a list of its reservations, closures and gaps. */
export const Lane = memo(function Lane({
  resource,
  availability,
  date,
  axis,
  now,
  userId,
  minMinutes,
  isOffline,
  onOpenResource,
  onOpenBooking,
  onReserve,
}) {
  const styles = useStyles();
  const formatters = useFormatters();
  const limits = getSlotLimits(resource, minMinutes);
  const [expandedDate, setExpandedDate] = useState(null);
  const isExpanded = expandedDate === date;
  const allSegments = listLaneSegments({ date, axis, availability, limits, now, userId });
  const collapsedSegments = allSegments.filter(
    ({ rowIndex = 0 }) => rowIndex < COLLAPSED_ROW_COUNT,
  );
  const overflowCount = allSegments.length - collapsedSegments.length;
  const segments = isExpanded ? allSegments : collapsedSegments;
  const rowCount = 1 + Math.max(0, ...segments.map(({ rowIndex = 0 }) => rowIndex));
  const nowPercent = getNowPercent({ date, now, ...axis });
  const note = formatNote({ resource, availability, date, minMinutes }, formatters);

  function reserveGap(gap, fraction) {
    onReserve(
      resource,
      fraction === undefined ? gap.slot : getSlotAt({ gap, fraction, date, axis }),
    );
  }

  function renderSegment(segment) {
    if (segment.type === 'closed') return <ClosedSegment segment={segment} date={date} />;
    if (segment.type === 'gap') {
      return (
        <GapSegment
          segment={segment}
          isToday={date === toDateString(now)}
          isDisabled={isOffline}
          onPress={reserveGap}
        />
      );
    }
    return (
      <BookingSegment segment={segment} isOwn={segment.userId === userId} onPress={onOpenBooking} />
    );
  }

  return (
    <View>
      <Touchable
        aria-label={resource.name}
        aria-valuetext={note ?? undefined}
        hitSlop={{ top: spacing.sm }}
        onPress={() => onOpenResource(resource)}
        style={styles.title}
      >
        <ResourceName resource={resource} variant="strong" lineCount={1} />
        <Text variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </Text>
      </Touchable>
      <View
        role="list"
        aria-label={formatters.t('schedule.lane', { name: resource.name })}
        style={[styles.track, { height: rowCount * ROW_HEIGHT }]}
      >
        {segments.map((segment) => (
          <View
            key={`${segment.type}-${segment.reservationId ?? `${segment.start}-${segment.reason}`}`}
            role="listitem"
            style={[styles.segment, getSegmentPosition(segment)]}
          >
            {renderSegment(segment)}
          </View>
        ))}
        {nowPercent !== null && (
          <View aria-hidden style={[styles.nowMark, { left: `${nowPercent}%` }]} />
        )}
      </View>
      {overflowCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={formatters.t(isExpanded ? 'schedule.showFewer' : 'schedule.showMore', {
            count: overflowCount,
          })}
          onPress={() => setExpandedDate(isExpanded ? null : date)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  title: {
    minHeight: sizes.touchTarget - spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  note: { flexShrink: 0 },
  track: { borderRadius: radii.sm, backgroundColor: palette.brandTint },
  segment: { position: 'absolute', minWidth: spacing.sm },
  nowMark: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    marginLeft: -1,
    zIndex: Z_INDICES.approved + 1,
    pointerEvents: 'none',
    backgroundColor: palette.action,
  },
}));
