import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { moveStart } from '../utils/time/intervalInput';
import { addDays } from '../utils/time/wallClock';
import { Chip, ChipGroup } from './Chip';
import { Notice } from './Notice';
import { PickerField } from './PickerField';

/**
 * An IntervalInput as two rows of date and time. `errors` is `{start?, end?}` in the shape of the
 * API's field errors, and `children` are rendered below them.
 */
export function IntervalFields({ value, errors, minimumDate, onChange, children }) {
  const { t, formatFieldError } = useFormatters();
  const canEndNextDay = errors.end?.code === 'not_after_start' && value.endDate === value.startDate;

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <PickerField
          isCompact
          label={t('time.date')}
          mode="date"
          value={value.startDate}
          minimumDate={minimumDate}
          onChange={(startDate) => onChange(moveStart(value, { startDate }))}
          style={styles.date}
        />
        <PickerField
          isCompact
          label={t('time.start')}
          mode="time"
          value={value.startTime}
          isInvalid={Boolean(errors.start)}
          onChange={(startTime) => onChange(moveStart(value, { startTime }))}
          style={styles.time}
        />
      </View>
      <View style={styles.row}>
        <PickerField
          isCompact
          label={t('time.endDate')}
          mode="date"
          value={value.endDate}
          minimumDate={value.startDate}
          onChange={(endDate) => onChange({ ...value, endDate })}
          style={styles.date}
        />
        <PickerField
          isCompact
          label={t('time.end')}
          mode="time"
          value={value.endTime}
          isInvalid={Boolean(errors.end)}
          onChange={(endTime) => onChange({ ...value, endTime })}
          style={styles.time}
        />
      </View>
      {errors.start && <Notice message={formatFieldError(errors.start)} />}
      {errors.end && <Notice message={formatFieldError(errors.end)} />}
      {canEndNextDay && (
        <ChipGroup>
          <Chip
            role="button"
            icon="weather-night"
            label={t('time.endNextDay')}
            onPress={() => onChange({ ...value, endDate: addDays(value.startDate, 1) })}
          />
        </ChipGroup>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  date: { flex: 4 },
  time: { flex: 3 },
});
