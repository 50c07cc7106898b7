import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, AVATAR_SIZE } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { OptionRow } from '../../../components/OptionRow';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Skeleton, SkeletonRow } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/account/useProfile';
import { radii, sizes } from '../../../theme';
import { useUserSearch } from './useUserSearch';

// The sheet does not collapse while the results change.
const MIN_ROW_COUNT = 6;

function OptionsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: MIN_ROW_COUNT - 1 }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonRow tileSize={AVATAR_SIZE} tileRadius={radii.pill} />
        </View>
      ))}
    </Skeleton>
  );
}

/** Searches the organisation's users. `onSelect` receives one, or null for the signed-in user. */
export function OwnerSheet({ owner, onSelect, onClose }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [searchText, setSearchText] = useState('');
  const query = useUserSearch(searchText);
  const otherUsers = query.data?.items.filter(({ id }) => id !== user.id);

  const renderOption = ({ id, displayName, username }, label, value) => (
    <OptionRow
      key={id}
      leading={<Avatar name={displayName} />}
      label={label}
      detail={username}
      isSelected={id === (owner ?? user).id}
      onPress={() => onSelect(value)}
    />
  );

  return (
    <Sheet title={t('form.owner.title')} onClose={onClose}>
      <SearchField label={t('form.owner.search')} value={searchText} onChange={setSearchText} />
      <View role="radiogroup" style={styles.options}>
        {searchText === '' && renderOption(user, t('form.owner.self'), null)}
        {otherUsers?.map((other) => renderOption(other, other.displayName, other))}
        {!otherUsers && <QueryPlaceholder query={query} skeleton={<OptionsSkeleton />} />}
        {otherUsers?.length === 0 && searchText !== '' && (
          <EmptyState icon="account-search-outline" title={t('form.owner.noMatch')} />
        )}
      </View>
      {query.data?.hasMore && (
        <Text variant="caption" color="secondaryText">
          {t('form.owner.hasMore')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: MIN_ROW_COUNT * sizes.tile },
  skeleton: { gap: 0 },
  skeletonRow: { height: sizes.tile, justifyContent: 'center' },
});
