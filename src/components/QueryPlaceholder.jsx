import { useFormatters } from '../i18n/useFormatters';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The gone, offline or error state of a `query` without data; `skeleton` while it loads. */
export function QueryPlaceholder({ query, skeleton }) {
  const { t, formatError } = useFormatters();
  const retryButton = (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={t('common.retry')}
      isBusy={query.isRefreshing}
      onPress={query.refresh}
    />
  );

  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.goneTitle')}
        message={t('common.goneMessage')}
      />
    );
  }
  if (query.isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={
          query.offlineCause ? formatError({ code: query.offlineCause }) : t('common.offlineTitle')
        }
        message={t('common.offlineEmpty')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={formatError(query.error)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return skeleton;
}
