import dayjs from 'dayjs';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePicker } from '../../components/usePicker';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { DAYS_PER_WEEK } from '../../utils/time/timeUnits';
import { addDays, countDaysBetween, getIsoWeekday } from '../../utils/time/wallClock';

// Seven columns must fit a 320-point screen.
const MAX_TEXT_SCALE = 1.3;

function DayButton({ date, isSelected, hasReservations, onPress }) {
  const styles = useStyles();
  const { t, formatLongDate, formatWeekday } = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      aria-valuetext={hasReservations ? t('resources.hasReservations') : undefined}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'secondaryOnBrand' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {formatWeekday(getIsoWeekday(date))}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {dayjs(date).date()}
      </Text>
      <View style={[styles.dot, hasReservations && styles.visibleDot]} />
    </Touchable>
  );
}

function MonthName({ date }) {
  const styles = useStyles();
  const { formatMonth } = useFormatters();
  return (
    <Text
      variant="strong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.monthName}
    >
      {formatMonth(date)}
    </Text>
  );
}

/** The month of `date`, as a button that opens the date picker. */
function MonthButton({ date, onSelect }) {
  const styles = useStyles();
  const { t, formatMonth } = useFormatters();
  const title = t('resources.chooseDate');
  const { picker, openPicker } = usePicker({
    title,
    mode: 'date',
    value: date,
    onChange: onSelect,
  });
  return (
    <>
      <Touchable
        aria-label={title}
        aria-valuetext={formatMonth(date)}
        onPress={openPicker}
        style={styles.month}
      >
        <MonthName date={date} />
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {picker}
    </>
  );
}

/**
 * The seven days around `selectedDate`, in pages that start at `today`. Each of the Set
 * `reservedDates` has a dot. `allowsAnyDate` adds the past and a date picker.
 */
export function WeekStrip({
  today,
  selectedDate,
  reservedDates,
  allowsAnyDate,
  onSelect,
  ...viewProps
}) {
  const styles = useStyles();
  const { t } = useFormatters();
  const weekIndex = Math.floor(countDaysBetween(today, selectedDate) / DAYS_PER_WEEK);
  const firstDate = addDays(today, weekIndex * DAYS_PER_WEEK);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index));

  return (
    <View {...viewProps}>
      <View style={styles.header}>
        {allowsAnyDate ? (
          <MonthButton date={selectedDate} onSelect={onSelect} />
        ) : (
          <View style={styles.month}>
            <MonthName date={selectedDate} />
          </View>
        )}
        {weekIndex !== 0 && (
          <Button
            isCompact
            variant="text"
            label={t('time.today')}
            onPress={() => onSelect(today)}
          />
        )}
        {(weekIndex > 0 || allowsAnyDate) && (
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('resources.previousWeek')}
            onPress={() => onSelect(addDays(firstDate, -DAYS_PER_WEEK))}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('resources.nextWeek')}
          onPress={() => onSelect(addDays(firstDate, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" aria-label={t('time.date')} style={styles.days}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            hasReservations={reservedDates?.has(date)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  monthName: { flexShrink: 1 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
  },
  selectedDay: { backgroundColor: palette.brand },
  dot: { width: 5, height: 5, marginVertical: 1, borderRadius: radii.pill },
  visibleDot: { backgroundColor: palette.action },
}));
