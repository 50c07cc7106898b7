import { Notice } from '../../../components/Notice';
import { useProfile } from '../../../hooks/account/useProfile';
import { useFormatters } from '../../../i18n/useFormatters';

function getDetailKey({ type }, allowOverlapPending, isInstant) {
  if (type !== 'pending' && type !== 'pendingBuffer') return null;
  if (!allowOverlapPending) return 'form.pendingOverlapRefused';
  return isInstant ? 'form.pendingOverlapInstant' : 'form.pendingOverlapAllowed';
}

/** Warns of a result of `findConflict` before the user saves. */
export function ConflictNotice({ conflict, bufferMinutes = 0, isInstant }) {
  const { t, formatDuration } = useFormatters();
  const { allowOverlapPending } = useProfile().config;
  const detailKey = getDetailKey(conflict, allowOverlapPending, isInstant);
  return (
    <Notice
      tone="warning"
      message={t(`form.conflict.${conflict.type}`, {
        count: conflict.count,
        duration: formatDuration(bufferMinutes),
      })}
      detail={detailKey && t(detailKey)}
    />
  );
}
