import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../../components/LinkCard';
import { useWaitlist } from '../../../hooks/reservations/useWaitlist';

/** Leads to the Waitlist screen while the user waits for a time. */
export function WaitlistLink({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useWaitlist(now);
  if (entries.length === 0) return null;
  return (
    <LinkCard
      icon="bell-ring-outline"
      label={t('waitlist.title')}
      value={t('waitlist.entryCount', { count: entries.length })}
      onPress={() => navigation.navigate('Waitlist')}
    />
  );
}
