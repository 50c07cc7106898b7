import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { OccurrenceList } from './OccurrenceList';

/** Names the `occurrences` that were free in the preview of a series and taken when it was saved. */
export function SkippedDatesSheet({ title, occurrences, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      footer={<Button label={t('form.showSaved')} onPress={onClose} />}
      onClose={onClose}
    >
      <Notice
        isAnnounced
        tone="warning"
        message={t('form.takenSincePreview', { count: occurrences.length })}
      />
      <OccurrenceList occurrences={occurrences} />
    </Sheet>
  );
}
