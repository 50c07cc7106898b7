import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { formatResourceSummary } from './formatResourceSummary';
import { listResourceTraits } from './listResourceTraits';
import { ResourceName } from './ResourceName';
import { ResourceTile } from './ResourceTile';

const NARROW_TILE_SIZE = 36;

/** The top of a resource's card. `children` is a tag, which moves under a long name. */
export function ResourceHeading({ resource, photoUri, children }) {
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const traits = listResourceTraits(resource, formatters);
  return (
    <View style={[styles.heading, isNarrow && styles.narrowHeading]}>
      <ResourceTile
        resource={resource}
        photoUri={photoUri}
        size={isNarrow ? NARROW_TILE_SIZE : sizes.tile}
      />
      <View style={styles.content}>
        <View style={styles.line}>
          <ResourceName resource={resource} />
          {children}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText">
            {formatResourceSummary(resource, formatters)}
          </Text>
          {traits.map(({ icon, text }) => (
            <View key={icon} style={styles.trait}>
              <Icon name={icon} size={14} />
              <Text variant="caption" color="secondaryText" style={styles.traitText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  narrowHeading: { gap: spacing.sm },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trait: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  traitText: { flexShrink: 1 },
});
