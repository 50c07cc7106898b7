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

function Trait({ icon, text }) {
  return (
    <View style={styles.trait}>
      <Icon name={icon} size={14} />
      <Text variant="caption" color="secondaryText" style={styles.traitText}>
        {text}
      </Text>
    </View>
  );
}

/**
 * The texts of a resource's card. `tag` follows the name; on a narrow screen it shares a line
 * of the card's full width with the traits.
 */
export function ResourceHeading({ resource, tag }) {
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const traits = listResourceTraits(resource, formatters).map((trait) => (
    <Trait key={trait.icon} {...trait} />
  ));

  return (
    <>
      <View style={[styles.heading, isNarrow && styles.narrowHeading]}>
        <ResourceTile resource={resource} size={isNarrow ? NARROW_TILE_SIZE : sizes.tile} />
        <View style={styles.content}>
          <View style={styles.line}>
            <ResourceName resource={resource} />
            {!isNarrow && tag}
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="secondaryText">
              {formatResourceSummary(resource, formatters)}
            </Text>
            {!isNarrow && traits}
          </View>
        </View>
      </View>
      {isNarrow && (
        <View style={styles.line}>
          {tag}
          {traits}
        </View>
      )}
      {resource.description ? (
        <Text variant="caption" color="secondaryText" numberOfLines={isNarrow ? 1 : 2}>
          {resource.description}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  narrowHeading: { gap: spacing.sm },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  trait: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  traitText: { flexShrink: 1 },
});
