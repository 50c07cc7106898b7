import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useNotificationPermission } from '../../../hooks/notifications/useNotificationPermission';
import { useJoinWaitlist } from '../../../hooks/reservations/useWaitlist';
import { useFormatters } from '../../../i18n/useFormatters';
import { toInterval } from '../../../utils/time/timeRanges';

/** Puts a taken `selection` on the user's waitlist. Give it a `key` that changes with that time. */
export function WaitlistOffer({ resourceId, selection, onJoined }) {
  const { t, formatWriteError } = useFormatters();
  const isOffline = useIsOffline();
  const { requestPermission } = useNotificationPermission();
  const joining = useJoinWaitlist();
  const [hasJoined, setHasJoined] = useState(false);

  async function joinWaitlist() {
    const { data } = await joining.run({ resourceId, ...toInterval(selection) });
    if (!data) return;
    setHasJoined(true);
    onJoined();
    requestPermission();
  }

  if (hasJoined) {
    return (
      <Notice
        tone="success"
        icon="bell-check-outline"
        message={t('waitlist.joined')}
        detail={t('waitlist.firstToBook')}
      />
    );
  }
  return (
    <>
      {joining.error && <Notice message={formatWriteError(joining.error, isOffline)} />}
      <Button
        isCompact
        variant="secondary"
        icon="bell-plus-outline"
        label={t('waitlist.join')}
        isBusy={joining.isPending}
        isDisabled={isOffline}
        onPress={joinWaitlist}
      />
    </>
  );
}
