import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { ReviewControls } from '../../approvals/ReviewControls';
import { ReservationActions } from '../actions/ReservationActions';
import { useAvailableActions } from '../actions/useReservationActions';

/** The bar with the controls that apply, when there are any. `rebooking` is from `useRebooking`. */
export function DetailActions({ reservation, canReview, rebooking, now }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions = useAvailableActions(reservation, now);

  if (canReview) {
    return (
      <ActionBar>
        <ReviewControls reservations={[reservation]} />
      </ActionBar>
    );
  }
  if (actions.length === 0 && !rebooking) return null;
  return (
    <ActionBar>
      <ReservationActions reservation={reservation} now={now}>
        {rebooking && (
          <Button
            label={t(rebooking.labelKey)}
            isDisabled={isOffline}
            onPress={rebooking.openScreen}
          />
        )}
      </ReservationActions>
    </ActionBar>
  );
}
