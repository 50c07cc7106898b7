import { View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../theme';
import { computeDayBarLayout } from '../utils/resources/dayBarLayout';
import { Text } from './Text';

const TRACK_HEIGHT = 10;
const BAR_HEIGHT = 18;
// Enough stripes to cover one percent of the bar on the widest phone.
const STRIPES_PER_PERCENT = 0.6;

/**
 * One day of a resource: approved solid, pending hatched, closed grey, `selection` orange, and a
 * mark at `now`. `availability` has the API's shape and may cover more days than `date`.
 */
export function DayBar({ date, availability, selection, now }) {
  const styles = useStyles();
  const { t, formatDay, formatHour } = useFormatters();
  const layout = computeDayBarLayout({ date, availability, selection, now });

  const renderSegments = (kind) =>
    layout[kind].map(({ left, width }, index) => (
      <View
        key={index}
        style={[styles.segment, styles[kind], { left: `${left}%`, width: `${width}%` }]}
      >
        {kind === 'pending' &&
          Array.from({ length: Math.ceil(width * STRIPES_PER_PERCENT) + 1 }, (_, stripeIndex) => (
            <View key={stripeIndex} style={styles.stripe} />
          ))}
      </View>
    ));

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.dayBar', {
        day: formatDay(date),
        approvedCount: layout.approved.length,
        pendingCount: layout.pending.length,
      })}
      style={styles.container}
    >
      <View style={styles.bar}>
        <View style={styles.track}>
          {renderSegments('closed')}
          {renderSegments('pending')}
          {renderSegments('approved')}
        </View>
        {renderSegments('selection')}
        {layout.nowPercent !== null && (
          <View style={[styles.nowMark, { left: `${layout.nowPercent}%` }]} />
        )}
      </View>
      <View style={styles.ticks}>
        {layout.tickHours.map((hour, index) => (
          <Text
            key={hour}
            variant="micro"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
            style={[
              styles.tick,
              index === 0 && styles.firstTick,
              index === layout.tickHours.length - 1 && styles.lastTick,
            ]}
          >
            {formatHour(hour)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: 2 },
  bar: { height: BAR_HEIGHT, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
  segment: { position: 'absolute', top: 0, bottom: 0, minWidth: spacing.xs },
  closed: { backgroundColor: palette.barClosed },
  approved: { borderRadius: radii.pill, backgroundColor: palette.barApproved },
  pending: {
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.warningTint,
  },
  stripe: {
    width: 3,
    height: 2 * TRACK_HEIGHT,
    marginTop: -TRACK_HEIGHT / 2,
    backgroundColor: palette.barPending,
    transform: [{ rotate: '40deg' }],
  },
  selection: {
    minWidth: spacing.sm,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: 6,
    backgroundColor: palette.barSelection,
  },
  nowMark: {
    position: 'absolute',
    width: 2,
    height: BAR_HEIGHT,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: palette.action,
  },
  ticks: { flexDirection: 'row' },
  // The outer ticks take half a column each, which centres the others on their hours.
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
}));
