import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** A resource's name, with a star when it is a favourite. */
export function ResourceName({ resource, variant = 'heading', lineCount = 2 }) {
  return (
    <View style={styles.row}>
      <Text variant={variant} numberOfLines={lineCount} style={styles.name}>
        {resource.name}
      </Text>
      {resource.isFavorite && <Icon name="star" size={18} color="action" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
