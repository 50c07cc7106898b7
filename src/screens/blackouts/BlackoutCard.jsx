import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { formatBlackoutPeriod } from './formatBlackoutPeriod';

/** `children` stand at the trailing edge. */
export function BlackoutCard({ blackout, children }) {
  const formatters = useFormatters();
  return (
    <Card style={styles.card}>
      <IconTile icon="calendar-remove-outline" size={40} />
      <View accessible style={styles.texts}>
        <Text variant="strong">{blackout.reason}</Text>
        <Text variant="caption" color="secondaryText">
          {formatBlackoutPeriod(blackout, formatters)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  texts: { flex: 1, gap: 2 },
});
