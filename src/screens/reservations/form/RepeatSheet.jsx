import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { MonthlyOptions } from './MonthlyOptions';
import { FREQUENCIES, MAX_INTERVAL } from './recurrence';
import { RepeatEndFields } from './RepeatEndFields';
import { Stepper } from './Stepper';
import { WeekdayPicker } from './WeekdayPicker';

function RecurrenceFields({ recurrence, startDate, onChange }) {
  const { t } = useFormatters();
  const { frequency, interval } = recurrence;
  return (
    <>
      <Stepper
        label={t('form.repeatInterval')}
        text={t(`series.frequency.${frequency}`, { count: interval })}
        value={interval}
        min={1}
        max={MAX_INTERVAL}
        onChange={(value) => onChange({ interval: value })}
      />
      {frequency === 'weekly' && (
        <WeekdayPicker
          recurrence={recurrence}
          startDate={startDate}
          onChange={(extraWeekdays) => onChange({ extraWeekdays })}
        />
      )}
      {frequency === 'monthly' && (
        <MonthlyOptions
          recurrence={recurrence}
          startDate={startDate}
          onChange={(monthlyMode) => onChange({ monthlyMode })}
        />
      )}
      <Divider />
      <RepeatEndFields recurrence={recurrence} startDate={startDate} onChange={onChange} />
    </>
  );
}

/** Edits a recurrence in place. `onChange` receives the changed properties. */
export function RepeatSheet({ recurrence, startDate, onChange, onClose }) {
  const { t } = useFormatters();
  const isNarrow = useIsNarrow();
  return (
    <Sheet
      title={t('form.repeat')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup role="radiogroup" aria-label={t('form.repeat')}>
        {[null, ...FREQUENCIES].map((frequency) => (
          <Chip
            key={frequency}
            isHalfWidth={isNarrow}
            label={t(`form.frequency.${frequency ?? 'never'}`)}
            isSelected={frequency === recurrence.frequency}
            onPress={() => onChange({ frequency })}
          />
        ))}
      </ChipGroup>
      {recurrence.frequency && (
        <RecurrenceFields recurrence={recurrence} startDate={startDate} onChange={onChange} />
      )}
    </Sheet>
  );
}
