import { useRef } from 'react';
import { Pressable, View } from 'react-native';

import { Hatching } from '../../../components/Hatching';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { getInitials } from '../../../utils/text';
import { isSameDate } from '../../../utils/time/wallClock';
import { formatClosedPeriod, formatGap } from '../formatDayPeriods';

// The widths, in percent of the lane, from which a segment shows its owner and its description.
const MIN_LABELLED_WIDTH = 6;
const MIN_LABELLED_WIDTH_WHEN_NARROW = 8;
const MIN_DESCRIBED_WIDTH = 30;
const WIDTH_PER_CHARACTER = 2.8;
const MAX_LABEL_SCALE = 1.3;

function SegmentLabel({ segment, text, color }) {
  const styles = useStyles();
  const minWidth = useIsNarrow() ? MIN_LABELLED_WIDTH_WHEN_NARROW : MIN_LABELLED_WIDTH;
  if (!text || segment.width < minWidth) return null;
  return (
    <Text
      variant="microStrong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, segment.width < MIN_DESCRIBED_WIDTH && styles.centered]}
    >
      {text}
    </Text>
  );
}

/** `onPress` receives where it was pressed, from 0 to 1; nothing when a screen reader did. */
export function GapSegment({ segment, isToday, isDisabled, onPress }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const widthRef = useRef(0);
  const fractionRef = useRef(undefined);

  function recordPosition({ nativeEvent: { locationX } }) {
    const fraction = locationX / widthRef.current;
    fractionRef.current = Number.isFinite(fraction) ? fraction : undefined;
  }

  function handlePress() {
    onPress(segment, fractionRef.current);
    fractionRef.current = undefined;
  }

  return (
    <Pressable
      role="button"
      aria-label={formatGap(segment, isToday, formatters)}
      accessibilityHint={formatters.t('resources.gap.hint')}
      disabled={isDisabled}
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      onPressIn={recordPosition}
      onPress={handlePress}
      style={({ pressed }) => [styles.block, pressed && styles.pressedGap]}
    />
  );
}

export function ClosedSegment({ segment, date }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { reason } = segment;
  const period = formatClosedPeriod(segment, date, formatters);
  return (
    <View
      accessible
      role="img"
      aria-label={reason ? `${period}: ${reason}` : period}
      style={[styles.block, styles.closed]}
    >
      <SegmentLabel
        segment={segment}
        text={reason && formatters.t('schedule.closed', { reason })}
        color="text"
      />
    </View>
  );
}

/** The longest label that fits `width`: "Radu · Sprint planning", "Radu" or "RS". */
function formatBookingLabel({ width, description }, owner, isOwn) {
  const [firstName] = owner.split(/[\s-]/);
  if (description && width >= MIN_DESCRIBED_WIDTH) return `${firstName} · ${description}`;
  return isOwn || width >= firstName.length * WIDTH_PER_CHARACTER ? firstName : getInitials(owner);
}

const LABEL_COLORS = { approved: 'card', pending: 'text', own: 'onAction' };

export function BookingSegment({ segment, isOwn, onPress }) {
  const styles = useStyles();
  const { t, formatTimeRange, formatInterval } = useFormatters();
  const { type, start, end, width, description, userDisplayName = '' } = segment;
  const owner = isOwn ? t('common.you') : userDisplayName;
  const times = isSameDate(start, end) ? formatTimeRange(start, end) : formatInterval(start, end);
  const variant = isOwn && type === 'approved' ? 'own' : type;

  return (
    <Touchable
      aria-label={[times, owner, t(`common.status.${type}`)].filter(Boolean).join(', ')}
      aria-valuetext={description ?? undefined}
      onPress={() => onPress(segment)}
      style={[styles.block, styles[variant], isOwn && type === 'pending' && styles.ownPending]}
    >
      {type === 'pending' && <Hatching isFaint widthPercent={width} height={sizes.touchTarget} />}
      <SegmentLabel
        segment={segment}
        text={owner && formatBookingLabel(segment, owner, isOwn)}
        color={LABEL_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: { flex: 1, justifyContent: 'center', overflow: 'hidden', borderRadius: radii.sm },
  pressedGap: { backgroundColor: palette.divider },
  closed: { backgroundColor: palette.laneClosed },
  approved: { marginVertical: 2, marginRight: 1, backgroundColor: palette.barApproved },
  own: { marginVertical: 2, marginRight: 1, backgroundColor: palette.action },
  pending: {
    marginVertical: 2,
    marginRight: 1,
    borderWidth: 1,
    borderColor: palette.barPending,
    backgroundColor: palette.warningTint,
  },
  ownPending: { borderWidth: 2, borderColor: palette.action },
  label: { paddingHorizontal: spacing.sm },
  centered: { paddingHorizontal: 0, textAlign: 'center' },
}));
