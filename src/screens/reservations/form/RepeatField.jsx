import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Divider } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Notice } from '../../../components/Notice';
import { formatRecurrence } from '../../../i18n/formatRecurrence';
import { useFormatters } from '../../../i18n/useFormatters';
import { toApiRecurrence } from './recurrence';
import { RepeatSheet } from './RepeatSheet';

/** A row that summarises the recurrence and opens its sheet. `error` is a field error of the API. */
export function RepeatField({ control, error, onChange }) {
  const { t, formatShortDate, formatFieldError } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const startDate = useWatch({ control, name: 'interval.startDate' });
  const { field } = useController({ control, name: 'recurrence' });
  const recurrence = field.value;

  const endText = recurrence.untilDate
    ? t('form.until', { date: formatShortDate(recurrence.untilDate) })
    : t('series.dateCount', { count: recurrence.occurrenceCount });
  const summary = recurrence.frequency
    ? `${formatRecurrence(toApiRecurrence(recurrence, startDate), { t })} · ${endText}`
    : t('form.frequency.never');

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeRecurrence(changes) {
    field.onChange({ ...recurrence, ...changes });
    onChange();
  }

  return (
    <>
      <Divider />
      <LinkRow icon="repeat" label={t('form.repeat')} value={summary} onPress={openSheet} />
      {error && <Notice message={formatFieldError(error)} />}
      {isOpen && (
        <RepeatSheet
          recurrence={recurrence}
          startDate={startDate}
          onChange={changeRecurrence}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
