import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { getResourceIcon } from '../../../components/resources/getResourceIcon';

/** Links to the resource, its thread and the series. `resource` is absent once it is deactivated. */
export function LinksCard({ reservation: { resourceId, seriesId }, resource }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (!resource && !seriesId) return null;

  return (
    <Card>
      {resource && (
        <>
          <LinkRow
            icon={getResourceIcon(resource.type)}
            label={t('detail.viewResource')}
            onPress={() => navigation.navigate('ResourceDetail', { resourceId })}
          />
          <Divider />
          <LinkRow
            icon="message-outline"
            label={t('common.messages')}
            onPress={() => navigation.navigate('Thread', { resourceId })}
          />
        </>
      )}
      {resource && seriesId && <Divider />}
      {seriesId && (
        <LinkRow
          icon="repeat"
          label={t('series.title')}
          onPress={() => navigation.navigate('Series', { seriesId })}
        />
      )}
    </Card>
  );
}
