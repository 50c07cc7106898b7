import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Card } from '../../../components/Card';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { QueryBanner } from '../../../components/QueryBanner';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../components/useListProps';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useResource } from '../../../hooks/resources/useResources';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii } from '../../../theme';
import { canEditReservation } from '../../../utils/reservations/reservationAccess';
import { isCancelled, isPending } from '../../../utils/reservations/statuses';
import { ReviewFlags } from '../../approvals/ReviewFlags';
import { ReviewProvider } from '../../approvals/ReviewProvider';
import { useReservation } from '../useReservation';
import { ClosureCard } from './ClosureCard';
import { DetailActions } from './DetailActions';
import { HistoryCard } from './HistoryCard';
import { LinksCard } from './LinksCard';
import { OutcomeNotice } from './OutcomeNotice';
import { RequestCard } from './RequestCard';
import { SummaryCard } from './SummaryCard';
import { useRebooking } from './useRebooking';

const detailSkeleton = (
  <Skeleton>
    <SkeletonBlock height={140} borderRadius={radii.xl} />
    <Card>
      <SkeletonRow />
    </Card>
    <Card>
      <SkeletonRow />
      <SkeletonRow />
    </Card>
  </Skeleton>
);

function ReservationContent({ query, errorCode }) {
  const { formatError } = useFormatters();
  const { user } = useProfile();
  const now = useCurrentMinute();
  const reservation = query.data;
  const { resourceId, history, closure } = reservation;
  const resource = useResource(resourceId).data;
  const rebooking = useRebooking(reservation, { isResourceActive: Boolean(resource), now });
  const canReview = isPending(reservation) && isAdministratorOf(user, resourceId);
  // The user's own cancellation, made here or on another device, is no refusal to report.
  const isOwnCancellation = isCancelled(reservation) && history?.at(-1)?.actorId === user.id;

  return (
    <ReviewProvider reservations={[reservation]}>
      <ScrollContent refreshControl={useRefreshControl(query)}>
        {errorCode && !isOwnCancellation && <Notice message={formatError({ code: errorCode })} />}
        <SummaryCard reservation={reservation} />
        {canReview && <ReviewFlags reservations={[reservation]} now={now} />}
        {closure && !(canReview && reservation.conflict) && (
          <ClosureCard reservation={reservation} onSelectTime={rebooking?.openFormAt} />
        )}
        <OutcomeNotice reservation={reservation} />
        <RequestCard reservation={reservation} isOwn={reservation.userId === user.id} />
        <LinksCard
          reservation={reservation}
          resource={resource}
          canEdit={canReview && canEditReservation(reservation, user)}
        />
        {history && <HistoryCard reservation={reservation} currentUserId={user.id} />}
      </ScrollContent>
      <DetailActions
        reservation={reservation}
        canReview={canReview}
        rebooking={rebooking}
        now={now}
      />
    </ReviewProvider>
  );
}

/**
 * The read-only view of `{reservationId}`. `errorCode` is the refusal that ended an edit.
 * The user's own pending reservation is handed to the form, unless the user may also review it.
 */
export function ReservationDetailScreen({ navigation, route }) {
  const { reservationId, errorCode } = route.params;
  const { t } = useFormatters();
  const { user } = useProfile();
  const isFocused = useIsFocused();
  const query = useReservation(reservationId);
  const reservation = query.data;

  const belongsInForm =
    reservation &&
    canEditReservation(reservation, user) &&
    !isAdministratorOf(user, reservation.resourceId);
  // A stale copy may still be pending after the review that a notification announced.
  const opensForm = belongsInForm && isFocused && !query.isStale;
  useEffect(() => {
    if (opensForm) navigation.replace('ReservationForm', { reservationId });
  }, [opensForm, navigation, reservationId]);

  return (
    <Screen>
      <NavigationBar
        title={t('detail.title')}
        subtitle={reservation?.resourceLocation}
        onBack={navigation.goBack}
      />
      <QueryBanner query={query} />
      {reservation ? (
        <ReservationContent key={reservationId} query={query} errorCode={errorCode} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} skeleton={detailSkeleton} />
        </ScrollContent>
      )}
    </Screen>
  );
}
