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
import { useProfile } from '../../../hooks/account/useProfile';
import { useReservation } from '../../../hooks/reservations/useReservation';
import { useResource } from '../../../hooks/resources/useResources';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii } from '../../../theme';
import { canEditReservation } from '../../../utils/reservations/reservationAccess';
import { ReviewProvider } from '../../approvals/ReviewProvider';
import { DetailActions } from './DetailActions';
import { HistoryCard } from './HistoryCard';
import { LinksCard } from './LinksCard';
import { OutcomeNotice } from './OutcomeNotice';
import { RequestCard } from './RequestCard';
import { SummaryCard } from './SummaryCard';

const detailSkeleton = (
  <Skeleton>
    <SkeletonBlock height={168} borderRadius={radii.xl} />
    <Card>
      <SkeletonRow />
    </Card>
    <Card>
      <SkeletonRow />
      <SkeletonRow />
    </Card>
  </Skeleton>
);

/**
 * The read-only view of `{reservationId}`. `errorCode` is the refusal that ended an edit.
 * The user's own pending reservation is handed to the form.
 */
export function ReservationDetailScreen({ navigation, route }) {
  const { reservationId, errorCode } = route.params;
  const { t, formatError } = useFormatters();
  const { user } = useProfile();
  const isFocused = useIsFocused();
  const query = useReservation(reservationId);
  const refreshControl = useRefreshControl(query);
  const reservation = query.data;
  const resource = useResource(reservation?.resourceId).data;

  // A stale copy may still be pending after the review that a notification announced.
  const opensForm =
    isFocused && !query.isStale && reservation && canEditReservation(reservation, user);
  useEffect(() => {
    if (opensForm) navigation.replace('ReservationForm', { reservationId });
  }, [opensForm, navigation, reservationId]);

  return (
    <ReviewProvider>
      <Screen>
        <NavigationBar title={t('detail.title')} onBack={navigation.goBack} />
        <QueryBanner query={query} />
        <ScrollContent refreshControl={refreshControl}>
          {reservation ? (
            <>
              {errorCode && <Notice message={formatError({ code: errorCode })} />}
              <SummaryCard reservation={reservation} />
              <OutcomeNotice reservation={reservation} />
              <RequestCard reservation={reservation} isOwn={reservation.userId === user.id} />
              <LinksCard reservation={reservation} resource={resource} />
              {reservation.history && (
                <HistoryCard history={reservation.history} currentUserId={user.id} />
              )}
            </>
          ) : (
            <QueryPlaceholder query={query} skeleton={detailSkeleton} />
          )}
        </ScrollContent>
        {reservation && (
          <DetailActions reservation={reservation} isResourceActive={Boolean(resource)} />
        )}
      </Screen>
    </ReviewProvider>
  );
}
