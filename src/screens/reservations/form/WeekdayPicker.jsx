import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { ISO_WEEKDAYS } from '../../../utils/time/timeUnits';
import { getIsoWeekday } from '../../../utils/time/wallClock';
import { getSelectedWeekdays, toggleWeekday } from './recurrence';

/** The weekdays of a weekly series. That of `startDate` is fixed; `onChange` receives the others. */
export function WeekdayPicker({ recurrence, startDate, onChange }) {
  const { t, formatWeekday, formatShortDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const selectedWeekdays = getSelectedWeekdays(recurrence, startDate);
  return (
    <View style={styles.picker}>
      <ChipGroup style={!isNarrow && styles.singleRow}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            isRound={!isNarrow}
            label={formatWeekday(weekday, isNarrow ? 'ddd' : 'dd')}
            aria-label={formatWeekday(weekday, 'dddd')}
            isSelected={selectedWeekdays.includes(weekday)}
            disabled={weekday === getIsoWeekday(startDate)}
            onPress={() => onChange(toggleWeekday(recurrence.extraWeekdays, weekday))}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="secondaryText">
        {t('form.startsOn', { date: formatShortDate(startDate) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  singleRow: { justifyContent: 'space-between', columnGap: 0 },
});
