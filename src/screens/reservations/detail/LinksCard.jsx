import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { getResourceIcon } from '../../../components/resources/getResourceIcon';

/** Links to the form, the resource, its thread and the series. A deactivated `resource` is absent. */
export function LinksCard({ reservation: { id, resourceId, seriesId }, resource, canEdit }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  const links = [
    canEdit && {
      icon: 'pencil-outline',
      label: t('detail.edit'),
      route: ['ReservationForm', { reservationId: id }],
    },
    resource && {
      icon: getResourceIcon(resource),
      label: t('detail.viewResource'),
      route: ['ResourceDetail', { resourceId }],
    },
    resource && {
      icon: 'message-outline',
      label: t('common.messages'),
      route: ['Thread', { resourceId }],
    },
    seriesId && { icon: 'repeat', label: t('series.title'), route: ['Series', { seriesId }] },
  ].filter(Boolean);
  if (links.length === 0) return null;

  return (
    <Card>
      {links.map(({ icon, label, route }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <LinkRow icon={icon} label={label} onPress={() => navigation.navigate(...route)} />
        </Fragment>
      ))}
    </Card>
  );
}
