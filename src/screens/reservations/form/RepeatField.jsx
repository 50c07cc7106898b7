import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Divider } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { formatRecurrence } from '../../../i18n/formatRecurrence';
import { toApiRecurrence } from './recurrence';
import { RepeatSheet } from './RepeatSheet';

/** A row that summarises the recurrence and opens its sheet. */
export function RepeatField({ control, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const startDate = useWatch({ control, name: 'interval.startDate' });
  const { field } = useController({ control, name: 'recurrence' });
  const recurrence = field.value;

  const summary = recurrence.frequency
    ? [
        formatRecurrence(toApiRecurrence(recurrence, startDate), { t }),
        t('series.dateCount', { count: recurrence.occurrenceCount }),
      ].join(' · ')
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
