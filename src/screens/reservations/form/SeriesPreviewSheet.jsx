import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useFormatters } from '../../../i18n/useFormatters';
import { OccurrenceList } from './OccurrenceList';

/** The dates of a series before it is saved, unavailable ones first. `onConfirm` receives `skipConflicts`. */
export function SeriesPreviewSheet({ occurrences, isInstant, error, isBusy, onConfirm, onClose }) {
  const { t } = useFormatters();
  const isOffline = useIsOffline();
  const skipped = occurrences.filter((occurrence) => occurrence.error);
  const bookable = occurrences.filter((occurrence) => !occurrence.error);
  const skippedCount = skipped.length;
  const count = bookable.length;

  const footer =
    count === 0 ? (
      <Button variant="secondary" label={t('form.changeTimes')} onPress={onClose} />
    ) : (
      <>
        <WriteNotice
          error={error}
          errorDetail={error?.isOfflineCause && t('form.safeToRetry')}
          isOffline={isOffline}
        />
        <Button
          label={t(skippedCount > 0 ? 'form.skipAndRequestDates' : 'form.requestDates', {
            context: isInstant ? 'instant' : undefined,
            count,
            skippedCount,
          })}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={() => onConfirm(skippedCount > 0)}
        />
      </>
    );

  return (
    <Sheet title={t('form.previewTitle')} footer={footer} isBusy={isBusy} onClose={onClose}>
      {skippedCount === 0 && <Notice tone="success" message={t('form.allDatesAvailable')} />}
      {skippedCount > 0 && (
        <Notice
          tone={count === 0 ? 'danger' : 'warning'}
          message={
            count === 0
              ? t('form.noDatesAvailable')
              : t('fieldErrors.occurrences_unavailable', { count: skippedCount })
          }
        />
      )}
      <OccurrenceList occurrences={[...skipped, ...bookable]} />
    </Sheet>
  );
}
