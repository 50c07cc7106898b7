import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { OptionRow } from '../../../components/OptionRow';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Skeleton, SkeletonRow } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/account/useProfile';
import { sizes } from '../../../theme';
import { useUserSearch } from './useUserSearch';

const skeleton = (
  <Skeleton>
    <SkeletonRow />
    <SkeletonRow />
    <SkeletonRow />
  </Skeleton>
);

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
        {!otherUsers && <QueryPlaceholder query={query} skeleton={skeleton} />}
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
  // The sheet does not collapse while the results change.
  options: { minHeight: 6 * sizes.tile },
});
