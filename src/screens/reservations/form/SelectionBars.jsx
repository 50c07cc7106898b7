import { StyleSheet, View } from 'react-native';

import { DayBar } from '../../../components/DayBar';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { toDateString } from '../../../utils/time/wallClock';

/** The day bar of `date`, and a second one when `selection` ends on a later day. */
export function SelectionBars({ date, availability, selection, now }) {
  const { formatDay } = useFormatters();
  // An end at midnight takes no time of the day that it starts.
  const lastDate = selection ? toDateString(selection.end - 1) : date;
  const dates = lastDate === date ? [date] : [date, lastDate];

  return dates.map((barDate) => (
    <View key={barDate}>
      {dates.length > 1 && (
        <Text aria-hidden variant="caption" color="secondaryText" style={styles.date}>
          {formatDay(barDate)}
        </Text>
      )}
      <DayBar date={barDate} availability={availability} selection={selection} now={now} />
    </View>
  ));
}

const styles = StyleSheet.create({
  date: { marginBottom: spacing.xs },
});
