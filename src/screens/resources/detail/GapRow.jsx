import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { formatGap } from '../formatDayPeriods';

/** A gap from `findFreeGaps`. Pressing it starts a reservation. */
export function GapRow({ gap, isToday, actionLabel, isDisabled, onPress }) {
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
          {actionLabel}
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
