import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCancellation } from '../useCancellation';

/** Cancels the pending occurrences in `reservations`, after a confirmation. */
export function CancelPendingButton({ reservations, isCompact }) {
  const { t } = useFormatters();
  const isOffline = useIsOffline();
  const cancellation = useCancellation();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = reservations.length;

  function closeSheet() {
    setIsConfirming(false);
    cancellation.clearError();
  }

  async function cancelPending() {
    const { data } = await cancellation.run(reservations);
    if (data) closeSheet();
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
