import dayjs from 'dayjs';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { formatWeekdayOfMonth } from '../../../i18n/formatRecurrence';
import { useFormatters } from '../../../i18n/useFormatters';
import { capitalizeText } from '../../../utils/text';
import { getIsoWeekday } from '../../../utils/time/wallClock';
import { getMonthlyOption, listMonthlyOptions } from './recurrence';

const SHORTEST_MONTH_DAYS = 28;

/** "On day 9" or "On the second Tuesday". `onChange` receives the `monthlyMode`. */
export function MonthlyOptions({ recurrence, startDate, onChange }) {
  const { t } = useFormatters();
  const dayOfMonth = dayjs(startDate).date();
  const selectedMode = getMonthlyOption(recurrence, startDate).mode;

  const formatOption = (weekOfMonth) =>
    weekOfMonth
      ? capitalizeText(formatWeekdayOfMonth(weekOfMonth, getIsoWeekday(startDate), { t }))
      : t('form.onDayOfMonth', { dayOfMonth });

  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('form.frequency.monthly')}>
        {listMonthlyOptions(startDate).map(({ mode, weekOfMonth }) => (
          <Chip
            key={mode}
            label={formatOption(weekOfMonth)}
            isSelected={mode === selectedMode}
            onPress={() => onChange(mode)}
          />
        ))}
      </ChipGroup>
      {selectedMode === 'dayOfMonth' && dayOfMonth > SHORTEST_MONTH_DAYS && (
        <Notice tone="brand" message={t('form.shortMonths', { dayOfMonth })} />
      )}
    </>
  );
}
