import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { CheckInButton } from './CheckInButton';
import { ExtendSheet } from './ExtendSheet';
import { ReleaseSheet } from './ReleaseSheet';
import { useAvailableActions } from './useReservationActions';

/**
 * The buttons that apply to an approved `reservation` in the minute `now`, with their sheets.
 * `children` is one more Button for the same row. Set `isOnBrand` on a hero card.
 */
export function ReservationActions({ reservation, now, isOnBrand, isCompact, children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions = useAvailableActions(reservation, now);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  // A sheet never continues on another reservation, or with an action that no longer applies.
  const isSheetValid = sheet?.reservationId === reservation.id && actions.includes(sheet.action);
  if (sheet && !isSheetValid) closeSheet();
  const openAction = isSheetValid ? sheet.action : null;

  function renderButton(action) {
    if (action === 'checkIn') {
      return <CheckInButton key={action} reservation={reservation} isCompact={isCompact} />;
    }
    const variant = action === 'extend' ? 'secondary' : 'danger';
    return (
      <Button
        key={action}
        variant={isOnBrand ? 'onBrand' : variant}
        label={t(`actions.${action}`)}
        isCompact={isCompact}
        isDisabled={isOffline}
        onPress={() => setSheet({ action, reservationId: reservation.id })}
      />
    );
  }

  if (actions.length === 0 && !children) return null;
  return (
    <>
      <ButtonRow>
        {actions.map(renderButton)}
        {children}
      </ButtonRow>
      {openAction === 'extend' && <ExtendSheet reservation={reservation} onClose={closeSheet} />}
      {(openAction === 'release' || openAction === 'endNow') && (
        <ReleaseSheet reservations={[reservation]} now={now} onClose={closeSheet} />
      )}
    </>
  );
}
