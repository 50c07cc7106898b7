import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { useWaitlist } from '../../../hooks/reservations/useWaitlist';
import { radii, spacing } from '../../../theme';

/** Leads to the Waitlist screen while the user waits for a time. */
export function WaitlistLink({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useWaitlist(now);
  if (entries.length === 0) return null;
  return (
    <Card style={styles.card}>
      <LinkRow
        icon="bell-ring-outline"
        label={t('waitlist.title')}
        value={t('waitlist.entryCount', { count: entries.length })}
        onPress={() => navigation.navigate('Waitlist')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, borderRadius: radii.lg },
});
