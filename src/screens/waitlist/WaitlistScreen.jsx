import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { GroupedCell } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { GroupedListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListProps } from '../../components/useListProps';
import { useLeaveWaitlist, useWaitlist } from '../../hooks/reservations/useWaitlist';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';

function EntryRow({ entry, isOffline, onOpen }) {
  const { t, formatInterval, formatError } = useFormatters();
  const toast = useToast();
  const removal = useLeaveWaitlist();
  const name = entry.resourceName;
  const interval = formatInterval(entry.start, entry.end);

  async function removeEntry() {
    const { data, error } = await removal.run(entry.id);
    if (data) toast.showSuccess(t('waitlist.removed'));
    if (error) toast.showError(formatError(error));
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label={`${name}, ${interval}`} onPress={onOpen} style={styles.texts}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {interval}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={t('waitlist.remove', { name, interval })}
        isBusy={removal.isPending}
        isDisabled={isOffline}
        onPress={removeEntry}
      />
    </View>
  );
}

export function WaitlistScreen({ navigation }) {
  const { t } = useFormatters();
  const query = useWaitlist(useCurrentMinute());
  const { entries } = query;

  const renderItem = ({ item, index }) => (
    <GroupedCell index={index} rowCount={entries.length}>
      <EntryRow
        entry={item}
        isOffline={query.isOffline}
        onOpen={() => navigation.navigate('ResourceDetail', { resourceId: item.resourceId })}
      />
    </GroupedCell>
  );

  const intro = (
    <Text color="secondaryText" style={styles.intro}>
      {t('waitlist.intro')}
    </Text>
  );
  const emptyState = query.data ? (
    <EmptyState icon="bell-outline" title={t('waitlist.empty')} message={t('waitlist.emptyHint')} />
  ) : (
    <QueryPlaceholder query={query} skeleton={<GroupedListSkeleton />} />
  );

  return (
    <Screen>
      <NavigationBar title={t('waitlist.title')} onBack={navigation.goBack} />
      <QueryBanner query={query} />
      <FlatList
        {...useListProps(query)}
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderItem}
        ListHeaderComponent={entries.length > 0 ? intro : null}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
