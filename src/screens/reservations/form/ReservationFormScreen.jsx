import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/NavigationBar';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useResource, useResources } from '../../../hooks/resources/useResources';
import { radii, sizes, spacing } from '../../../theme';
import { useReservation } from '../useReservation';
import { CreateForm } from './CreateForm';
import { EditForm } from './EditForm';

function FieldSkeleton({ height = sizes.control, flex }) {
  return (
    <View style={[styles.field, { flex }]}>
      <SkeletonBlock width={72} height={16} />
      <SkeletonBlock height={height} borderRadius={radii.lg} />
    </View>
  );
}

function FormSkeleton() {
  const dateAndTime = (
    <View style={styles.row}>
      <FieldSkeleton flex={4} />
      <FieldSkeleton flex={3} />
    </View>
  );
  return (
    <Skeleton>
      <Card>
        {dateAndTime}
        {dateAndTime}
        <SkeletonBlock />
        <SkeletonBlock width="80%" height={38} borderRadius={radii.pill} />
      </Card>
      <Card>
        <FieldSkeleton height={84} />
      </Card>
    </Skeleton>
  );
}

function PlaceholderScreen({ title, onBack, children }) {
  return (
    <Screen>
      <NavigationBar title={title} onBack={onBack} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function CreateScreen({ params, onBack }) {
  const { t } = useTranslation();
  const resourceQuery = useResource(params.resourceId);
  const listQuery = useResources({ isEnabled: !params.resourceId });
  const query = params.resourceId ? resourceQuery : listQuery;
  const resources = listQuery.data?.items;

  if (query.data && resources.length > 0) {
    return <CreateForm params={params} resources={resources} />;
  }
  return (
    <PlaceholderScreen title={t('form.createTitle')} onBack={onBack}>
      {query.data ? (
        <EmptyState icon="view-grid-outline" title={t('resources.empty')} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<FormSkeleton />} />
      )}
    </PlaceholderScreen>
  );
}

function EditScreen({ reservationId, onBack }) {
  const { t } = useTranslation();
  const query = useReservation(reservationId);

  if (query.data) return <EditForm reservation={query.data} />;
  return (
    <PlaceholderScreen title={t('form.editTitle')} onBack={onBack}>
      <QueryPlaceholder query={query} skeleton={<FormSkeleton />} />
    </PlaceholderScreen>
  );
}

/**
 * Edits `{reservationId}`, or creates a reservation from `{resourceId?, start?, end?, description?}`.
 * With `isTimeFlexible`, or without `start`, the form opens on the first free time.
 */
export function ReservationFormScreen({ navigation, route: { params = {} } }) {
  const { reservationId } = params;
  return reservationId ? (
    <EditScreen reservationId={reservationId} onBack={navigation.goBack} />
  ) : (
    <CreateScreen params={params} onBack={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
});
