import { useTranslation } from 'react-i18next';

import { Tag } from '../Tag';

export const STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function StatusLabel({ status, style }) {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} style={style} {...STATUS_APPEARANCES[status]} />;
}
