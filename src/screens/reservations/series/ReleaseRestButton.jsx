import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { ReleaseSheet } from '../actions/ReleaseSheet';

/** Releases the approved occurrences in `reservations`, after a confirmation. */
export function ReleaseRestButton({ reservations, now, isCompact }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // The dates of the confirmation are fixed when it opens.
  const [rowsToRelease, setRowsToRelease] = useState(null);

  return (
    <>
      <Button
        variant="danger"
        isCompact={isCompact}
        label={t('series.releaseRest', { count: reservations.length })}
        isDisabled={isOffline}
        onPress={() => setRowsToRelease(reservations)}
      />
      {rowsToRelease && (
        <ReleaseSheet
          reservations={rowsToRelease}
          now={now}
          onClose={() => setRowsToRelease(null)}
        />
      )}
    </>
  );
}
