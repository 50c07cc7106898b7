import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

/** The owner of a reservation and its description. */
export function RequestCard({ reservation: { userDisplayName: name, description }, isOwn }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible style={styles.owner}>
        <Avatar name={name} />
        <View style={styles.texts}>
          <Text variant="caption" color="secondaryText">
            {t('detail.requestedBy')}
          </Text>
          <Text variant="strong">{isOwn ? t('common.nameWithYou', { name }) : name}</Text>
        </View>
      </View>
      {description ? (
        <>
          <Divider />
          <Text selectable>{description}</Text>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
