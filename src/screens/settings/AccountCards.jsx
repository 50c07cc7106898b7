import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatServerUrl } from '../../utils/parseServerUrl';

export function UserCard({ user }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero" style={styles.card}>
      <Avatar isLarge name={user.displayName} />
      <View style={styles.texts}>
        <Text variant="title" color="onBrand">
          {user.displayName}
        </Text>
        <Text variant="caption" color="secondaryOnBrand">
          {user.username} · {t(user.role === 'admin' ? 'common.administrator' : 'common.member')}
        </Text>
        {user.groups?.length > 0 && (
          <Text variant="caption" color="secondaryOnBrand">
            {t('settings.groups', { names: user.groups.join(', ') })}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Stands in place of Change password for an account whose password the directory holds. */
export function DirectoryNote() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.card}>
      <Icon name="domain" color="link" />
      <View style={styles.texts}>
        <Text variant="input">{t('settings.directoryAccount')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('settings.directoryHelp')}
        </Text>
      </View>
    </View>
  );
}

export function ServerCard({ baseUrl, serverVersion, isOffline }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile
        icon={isOffline ? 'cloud-off-outline' : 'server-security'}
        tone={isOffline ? 'warning' : 'success'}
      />
      <View style={styles.texts}>
        <Text variant="strong">{formatServerUrl(baseUrl)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(isOffline ? 'settings.disconnected' : 'settings.connected', {
            version: serverVersion,
          })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
