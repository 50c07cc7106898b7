import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useIsOffline } from '../../../hooks/useAccount';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';

/** Cancels the pending occurrences in `reservations`, after a confirmation. */
export function CancelPendingButton({ reservations, isCompact }) {
  const { t } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cancellation = useStatusChange('cancel');
  const [isConfirming, setIsConfirming] = useState(false);
  const count = reservations.length;

  function closeSheet() {
    setIsConfirming(false);
    cancellation.clearError();
  }

  async function cancelPending() {
    const { data: results } = await cancellation.run(reservations);
    if (!results) return;
    closeSheet();
    const changedCount = results.filter(({ error }) => !error).length;
    if (changedCount === count) toast.showSuccess(t('series.cancelled', { count }));
    else toast.showError(t('series.results.cancel', { changedCount, totalCount: count }));
  }

  return (
    <>
      <Button
        variant="danger"
        isCompact={isCompact}
        label={t('series.cancelPending', { count })}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('series.cancelSheet.title', { count })}
          message={t('series.cancelSheet.message')}
          confirmLabel={t('series.cancelSheet.confirm', { count })}
          dismissLabel={t('series.cancelSheet.dismiss')}
          error={cancellation.error}
          isBusy={cancellation.isPending}
          isOffline={isOffline}
          onConfirm={cancelPending}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
