import dayjs from 'dayjs';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  FREQUENCIES,
  getSelectedWeekdays,
  MAX_INTERVAL,
  MAX_OCCURRENCE_COUNT,
  MIN_OCCURRENCE_COUNT,
} from './recurrence';
import { Stepper } from './Stepper';
import { WeekdayPicker } from './WeekdayPicker';

const COMMON_OCCURRENCE_COUNTS = [4, 12, 26, 52, MAX_OCCURRENCE_COUNT];
const SHORTEST_MONTH_DAYS = 28;

function RecurrenceFields({ recurrence, startDate, onChange }) {
  const { t } = useFormatters();
  const { frequency, interval, occurrenceCount } = recurrence;
  const dayOfMonth = dayjs(startDate).date();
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
          weekdays={getSelectedWeekdays(recurrence, startDate)}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
      {frequency === 'monthly' && dayOfMonth > SHORTEST_MONTH_DAYS && (
        <Notice tone="brand" message={t('form.shortMonths', { dayOfMonth })} />
      )}
      <Divider />
      <Stepper
        label={t('form.occurrenceCount')}
        text={t('series.dateCount', { count: occurrenceCount })}
        value={occurrenceCount}
        min={MIN_OCCURRENCE_COUNT}
        max={MAX_OCCURRENCE_COUNT}
        onChange={(value) => onChange({ occurrenceCount: value })}
      />
      <ChipGroup role="radiogroup" aria-label={t('form.occurrenceCount')}>
        {COMMON_OCCURRENCE_COUNTS.map((count) => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={t('series.dateCount', { count })}
            isSelected={count === occurrenceCount}
            onPress={() => onChange({ occurrenceCount: count })}
          />
        ))}
      </ChipGroup>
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
