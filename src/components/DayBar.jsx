import { View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../theme';
import { computeDayBarLayout } from '../utils/resources/dayBarLayout';
import { Hatching } from './Hatching';
import { HourTicks } from './HourTicks';

const TRACK_HEIGHT = 10;
const BAR_HEIGHT = 18;

/**
 * One day of a resource: approved solid, pending hatched, closed grey, `selection` orange, and a
 * mark at `now`. `availability` has the API's shape and may cover more days than `date`.
 */
export function DayBar({ date, availability, selection, now }) {
  const styles = useStyles();
  const { t, formatDay } = useFormatters();
  const layout = computeDayBarLayout({ date, availability, selection, now });

  const renderSegments = (kind) =>
    layout[kind].map(({ left, width }, index) => (
      <View
        key={index}
        style={[styles.segment, styles[kind], { left: `${left}%`, width: `${width}%` }]}
      >
        {kind === 'pending' && <Hatching widthPercent={width} height={TRACK_HEIGHT} />}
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
      <HourTicks hours={layout.tickHours} />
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
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.warningTint,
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
}));
