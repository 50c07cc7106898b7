import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export function FindResourceCard({ onPress }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero" aria-label={t('search.title')} onPress={onPress} style={styles.card}>
      <Icon name="calendar-search" size={28} color="accentOnBrand" />
      <View style={styles.texts}>
        <Text variant="strong" color="onBrand">
          {t('search.title')}
        </Text>
        <Text variant="caption" color="secondaryOnBrand">
          {t('search.subtitle')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onBrand" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
