import { useFormatters } from '../i18n/useFormatters';
import { Notice } from './Notice';

/** Stands beside a write's control: why the last attempt failed, or why it is disabled. */
export function WriteNotice({ error, errorDetail, isOffline }) {
  const { t, formatWriteError } = useFormatters();
  if (error) {
    return <Notice isPinned message={formatWriteError(error, isOffline)} detail={errorDetail} />;
  }
  if (isOffline) {
    return (
      <Notice isPinned tone="warning" icon="cloud-off-outline" message={t('common.offlineWrite')} />
    );
  }
  return null;
}
