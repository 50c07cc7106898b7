import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { moveStart } from '../utils/time/intervalInput';
import { addDays } from '../utils/time/wallClock';
import { Chip, ChipGroup } from './Chip';
import { Notice } from './Notice';
import { PickerField } from './PickerField';

/**
 * The date, start, end and end date of an IntervalInput. `errors` is `{start?, end?}` in the shape
 * of the API's field errors, and `children` are rendered below them.
 */
export function IntervalFields({ value, errors, minimumDate, onChange, children }) {
  const { t, formatFieldError } = useFormatters();
  const canEndNextDay = errors.end?.code === 'not_after_start' && value.endDate === value.startDate;

  return (
    <View style={styles.fields}>
      <PickerField
        label={t('time.date')}
        mode="date"
        value={value.startDate}
        minimumDate={minimumDate}
        onChange={(startDate) => onChange(moveStart(value, { startDate }))}
      />
      <View style={styles.times}>
        <PickerField
          label={t('time.start')}
          mode="time"
          value={value.startTime}
          isInvalid={Boolean(errors.start)}
          onChange={(startTime) => onChange(moveStart(value, { startTime }))}
          style={styles.time}
        />
        <PickerField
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
      <PickerField
        isInline
        label={t('time.endDate')}
        mode="date"
        value={value.endDate}
        minimumDate={value.startDate}
        onChange={(endDate) => onChange({ ...value, endDate })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, minWidth: '45%' },
});
