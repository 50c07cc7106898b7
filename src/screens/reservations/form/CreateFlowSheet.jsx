import { useTranslation } from 'react-i18next';

import { EarlierAttemptSheet } from './EarlierAttemptSheet';
import { SeriesPreviewSheet } from './SeriesPreviewSheet';
import { SkippedDatesSheet } from './SkippedDatesSheet';

/** The sheet of the step at which `flow`, a result of `useCreateFlow`, waits for the user. */
export function CreateFlowSheet({ flow, isInstant }) {
  const { t } = useTranslation();
  const { sheet, seriesCreation, seriesPreview, finishFlow, closeSheet } = flow;

  switch (sheet?.type) {
    case 'preview':
      return (
        <SeriesPreviewSheet
          occurrences={sheet.occurrences}
          isInstant={isInstant}
          error={seriesCreation.error}
          isBusy={seriesCreation.isPending || seriesPreview.isPending}
          onConfirm={flow.saveSeries}
          onClose={closeSheet}
        />
      );
    case 'earlierAttempt':
      return (
        <EarlierAttemptSheet
          reservation={sheet.reservation}
          body={sheet.body}
          onKeep={() => finishFlow(sheet.reservation)}
          onReplaced={(reservation) => finishFlow(reservation, t('form.updated'))}
          onClose={closeSheet}
        />
      );
    case 'skippedDates':
      return (
        <SkippedDatesSheet
          title={sheet.message}
          occurrences={sheet.occurrences}
          onClose={() => finishFlow(sheet.reservation, sheet.message)}
        />
      );
    default:
      return null;
  }
}
