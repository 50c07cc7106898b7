import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/account/useAccount';

/** Opens the form for `resourceId`, or with its resource picker when there is none. */
export function ReserveButton({ resourceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      icon="plus"
      label={t('common.reserve')}
      isDisabled={useIsOffline()}
      onPress={() => navigation.navigate('ReservationForm', resourceId ? { resourceId } : {})}
    />
  );
}
