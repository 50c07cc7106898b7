import { useFormatters } from '../i18n/useFormatters';
import { Notice } from './Notice';

/** The notice beside a write's control: the `error` of its last attempt, or the offline state. */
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
