import { useState } from 'react';
import { FlatList } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import { useListProps } from '../../components/useListProps';
import { useIsOffline } from '../../hooks/account/useAccount';
import { isAdministratorOf, useProfile } from '../../hooks/account/useProfile';
import { useResource } from '../../hooks/resources/useResources';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { BlackoutCard } from './BlackoutCard';
import { useBlackouts, useRemoveBlackout } from './useBlackouts';

function RemoveBlackoutSheet({ blackout, onClose }) {
  const { t, formatClosedPeriod } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const removal = useRemoveBlackout();

  async function handleConfirm() {
    const { data } = await removal.run(blackout);
    if (!data) return;
    toast.showSuccess(t('blackouts.removed'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('blackouts.removeTitle')}
      message={t('blackouts.removeMessage', {
        reason: blackout.reason,
        interval: formatClosedPeriod(blackout.start, blackout.end),
      })}
      confirmLabel={t('blackouts.remove')}
      dismissLabel={t('blackouts.keep')}
      error={removal.error}
      isBusy={removal.isPending}
      isOffline={isOffline}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

export function BlackoutsScreen({ navigation, route }) {
  const { resourceId } = route.params;
  const { t } = useFormatters();
  const canManage = isAdministratorOf(useProfile().user, resourceId);
  const resource = useResource(resourceId).data;
  const query = useBlackouts(resourceId);
  const [blackoutToRemove, setBlackoutToRemove] = useState(null);

  const openAffected = ({ id }) =>
    navigation.navigate('AffectedReservations', { resourceId, blackoutId: id });

  const renderItem = ({ item }) => (
    <BlackoutCard blackout={item} onOpenAffected={canManage ? () => openAffected(item) : undefined}>
      {canManage && (
        <IconButton
          icon="trash-can-outline"
          label={t('blackouts.removeNamed', { reason: item.reason })}
          isDisabled={query.isOffline}
          onPress={() => setBlackoutToRemove(item)}
        />
      )}
    </BlackoutCard>
  );

  return (
    <Screen>
      <NavigationBar
        title={t('blackouts.title')}
        subtitle={resource?.name}
        onBack={navigation.goBack}
      />
      <QueryBanner query={query} />
      <FlatList
        {...useListProps(query)}
        data={query.data?.items}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderItem}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="calendar-check-outline"
              title={t('blackouts.empty')}
              message={t('blackouts.emptyHint')}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={<CardListSkeleton />} />
          )
        }
      />
      {canManage && (
        <ActionBar>
          <Button
            icon="plus"
            label={t('blackouts.add')}
            isDisabled={query.isOffline}
            onPress={() => navigation.navigate('BlackoutForm', { resourceId })}
          />
        </ActionBar>
      )}
      {blackoutToRemove && (
        <RemoveBlackoutSheet
          blackout={blackoutToRemove}
          onClose={() => setBlackoutToRemove(null)}
        />
      )}
    </Screen>
  );
}
