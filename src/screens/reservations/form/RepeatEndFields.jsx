import { Chip, ChipGroup } from '../../../components/Chip';
import { PickerField } from '../../../components/PickerField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatters } from '../../../i18n/useFormatters';
import { getDefaultUntilDate, MAX_OCCURRENCE_COUNT, MIN_OCCURRENCE_COUNT } from './recurrence';
import { Stepper } from './Stepper';

const COMMON_OCCURRENCE_COUNTS = [4, 12, 26, 52, MAX_OCCURRENCE_COUNT];

function OccurrenceCountFields({ value, onChange }) {
  const { t } = useFormatters();
  return (
    <>
      <Stepper
        label={t('form.occurrenceCount')}
        text={t('series.dateCount', { count: value })}
        value={value}
        min={MIN_OCCURRENCE_COUNT}
        max={MAX_OCCURRENCE_COUNT}
        onChange={onChange}
      />
      <ChipGroup role="radiogroup" aria-label={t('form.occurrenceCount')}>
        {COMMON_OCCURRENCE_COUNTS.map((count) => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={t('series.dateCount', { count })}
            isSelected={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** When a series ends: after a number of dates, or on a date. */
export function RepeatEndFields({ recurrence, startDate, onChange }) {
  const { t } = useFormatters();
  const { occurrenceCount, untilDate } = recurrence;
  const hasEndDate = untilDate !== null;

  function changeMode(endsOnDate) {
    if (endsOnDate === hasEndDate) return;
    onChange({ untilDate: endsOnDate ? getDefaultUntilDate(recurrence, startDate) : null });
  }

  return (
    <>
      <SegmentedControl
        label={t('form.repeatEnd')}
        options={[
          { value: false, label: t('form.occurrenceCount') },
          { value: true, label: t('form.untilDateMode') },
        ]}
        value={hasEndDate}
        onChange={changeMode}
      />
      {hasEndDate ? (
        <PickerField
          label={t('form.untilDate')}
          mode="date"
          value={untilDate}
          minimumDate={startDate}
          onChange={(value) => onChange({ untilDate: value })}
        />
      ) : (
        <OccurrenceCountFields
          value={occurrenceCount}
          onChange={(value) => onChange({ occurrenceCount: value })}
        />
      )}
    </>
  );
}
