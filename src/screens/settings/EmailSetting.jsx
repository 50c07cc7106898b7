import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, usePalette } from '../../theme';
import { useEmailPreferenceChange } from './useAccountSettings';

export function EmailSetting() {
  const { t, formatWriteError } = useFormatters();
  const palette = usePalette();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const change = useEmailPreferenceChange();

  return (
    <>
      <View style={styles.row}>
        <Icon name="email-outline" color="link" />
        <View style={styles.texts}>
          <Text variant="input">{t('settings.email')}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Switch
          // Switch does not pass aria-label on to the native control.
          accessibilityLabel={t('settings.email')}
          hitSlop={spacing.md}
          value={change.isPending ? !user.emailNotifications : user.emailNotifications}
          disabled={isOffline}
          trackColor={{ false: palette.outline, true: palette.action }}
          thumbColor={palette.onBrand}
          onValueChange={change.run}
        />
      </View>
      {change.error && <Notice message={formatWriteError(change.error, isOffline)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
