import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';

/** `children` render at the trailing edge. With `onOpenAffected`, a link leads to its reservations. */
export function BlackoutCard({ blackout, onOpenAffected, children }) {
  const { t, formatClosedPeriod } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="calendar-remove-outline" size={40} />
        <View accessible style={styles.texts}>
          <Text variant="strong">{blackout.reason}</Text>
          <Text variant="caption" color="secondaryText">
            {formatClosedPeriod(blackout.start, blackout.end)}
          </Text>
        </View>
        {children}
      </View>
      {onOpenAffected && (
        <>
          <Divider />
          <LinkRow
            icon="account-alert-outline"
            label={t('blackouts.affectedTitle')}
            onPress={onOpenAffected}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
