import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

/** Replaces the resources when the search or the filters exclude all of them. */
export function NoMatchState({ isSearching, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('resources.noMatch')}
      message={t(isSearching ? 'resources.noMatchHint' : 'resources.noFilterMatchHint')}
    >
      <Button isCompact variant="secondary" label={t('resources.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
