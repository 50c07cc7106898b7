import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { formatResourceSummary } from './formatResourceSummary';
import { ResourceTile } from './ResourceTile';

/** The top of a resource's card. `children` is a tag, which moves under a long name. */
export function ResourceHeading({ resource, photoUri, children }) {
  return (
    <View style={styles.heading}>
      <ResourceTile type={resource.type} photoUri={photoUri} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {resource.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatResourceSummary(resource, useFormatters())}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
