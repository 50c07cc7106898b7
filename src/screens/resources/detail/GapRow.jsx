import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

function formatGap({ start, end, isFromDayStart, isUntilDayEnd }, isToday, formatters) {
  const { t, formatTime, formatTimeRange } = formatters;
  if (isFromDayStart && isUntilDayEnd) {
    return t(isToday ? 'resources.gap.restOfDay' : 'resources.gap.allDay');
  }
  if (isFromDayStart) return t('resources.gap.until', { time: formatTime(end) });
  if (isUntilDayEnd) return t('resources.gap.from', { time: formatTime(start) });
  return t('resources.gap.between', { range: formatTimeRange(start, end) });
}

/** A gap from `findFreeGaps`. Pressing it starts a reservation. */
export function GapRow({ gap, isToday, isDisabled, onPress }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { t, formatDay } = formatters;
  const text = formatGap(gap, isToday, formatters);
  const isNarrow = useIsNarrow();
  const hasActionText = !isDisabled && !isNarrow;
  const color = isDisabled ? 'secondaryText' : 'accent';

  return (
    <Touchable
      aria-label={`${formatDay(gap.start)}, ${text}`}
      accessibilityHint={t('resources.gap.hint')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="plus-circle-outline" size={20} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
      {hasActionText && (
        <Text aria-hidden variant="strong" color={color}>
          {t('common.reserve')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.barClosed,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
}));
