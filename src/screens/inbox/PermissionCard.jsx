import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** Says what notifications are for, before the system's prompt. */
export function PermissionCard({ onRequest }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="bell-ring-outline" color="accentOnBrand" />
        <Text role="heading" variant="heading" color="onBrand" style={styles.title}>
          {t('inbox.permission.title')}
        </Text>
      </View>
      <Text color="secondaryOnBrand">{t('inbox.permission.message')}</Text>
      <Button
        isCompact
        label={t('inbox.permission.action')}
        onPress={onRequest}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, marginBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  button: { marginTop: spacing.xs },
});
