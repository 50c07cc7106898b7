import { useTranslation } from 'react-i18next';

import { STATUSES } from '../../utils/reservations/statuses';
import { Tag } from '../Tag';

export function StatusLabel({ status, style }) {
  const { t } = useTranslation();
  const { tone, icon } = STATUSES[status];
  return <Tag label={t(`common.status.${status}`)} tone={tone} icon={icon} style={style} />;
}
