import { useFormatters } from '../../i18n/useFormatters';
import { Tag } from '../Tag';

/**
 * What is left of the user's weekly quota; nothing when `remainingMinutes` is Infinity. It warns
 * when that is less than `requiredMinutes`.
 */
export function QuotaTag({ remainingMinutes, requiredMinutes, style }) {
  const { t, formatDuration } = useFormatters();
  if (remainingMinutes === Infinity) return null;
  return (
    <Tag
      icon="gauge"
      tone={remainingMinutes < requiredMinutes ? 'warning' : 'neutral'}
      label={t('resources.quotaLeft', { duration: formatDuration(remainingMinutes) })}
      style={style}
    />
  );
}
