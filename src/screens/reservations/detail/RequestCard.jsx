import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

function Owner({ name }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.owner}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          {t('detail.owner')}
        </Text>
        <Text variant="strong">{name}</Text>
      </View>
    </View>
  );
}

function Description({ reservation: { description, descriptionShared, userDisplayName }, isOwn }) {
  const { t } = useTranslation();
  const privateText = isOwn
    ? t('detail.audience.you')
    : t('detail.audience.owner', { name: userDisplayName });
  return (
    <View style={styles.description}>
      <Text selectable>{description}</Text>
      <IconLine
        icon={descriptionShared ? 'eye-outline' : 'lock-outline'}
        text={descriptionShared ? t('detail.audience.everyone') : privateText}
      />
    </View>
  );
}

/** The owner of somebody else's reservation, and the description with who can read it. */
export function RequestCard({ reservation, isOwn }) {
  const hasDescription = Boolean(reservation.description);
  if (isOwn && !hasDescription) return null;
  return (
    <Card>
      {!isOwn && <Owner name={reservation.userDisplayName} />}
      {!isOwn && hasDescription && <Divider />}
      {hasDescription && <Description reservation={reservation} isOwn={isOwn} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  description: { gap: spacing.sm },
});
