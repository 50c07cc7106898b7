import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HeroTitle } from '../../../components/HeroTitle';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, spacing } from '../../../theme';
import { formatResourceSummary } from '../formatResourceSummary';
import { listResourceFacts } from './listResourceFacts';
import { ResourceDescription } from './ResourceDescription';
import { ResourcePhoto } from './ResourcePhoto';

/** The text renders below the photo, never on it, so its contrast does not depend on the photo. */
export function ResourceHero({ resource, photoUri, foreignTimeZone }) {
  const formatters = useFormatters();
  const { name, description, photoId } = resource;
  return (
    <Card variant="hero">
      {photoId ? (
        <ResourcePhoto resource={resource} photoUri={photoUri} style={styles.photo} />
      ) : null}
      <Text variant="overline" color="accentOnBrand">
        {formatResourceSummary(resource, formatters)}
      </Text>
      <HeroTitle name={name} />
      {description ? <ResourceDescription description={description} /> : null}
      <View style={styles.facts}>
        {listResourceFacts(resource, foreignTimeZone, formatters).map(({ icon, text }) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={16} color="accentOnBrand" />
            <Text variant="caption" color="secondaryOnBrand" style={styles.factText}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    marginTop: -spacing.xl,
    marginHorizontal: -spacing.xl,
    marginBottom: spacing.sm,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  facts: { gap: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.sm },
  factText: { flex: 1 },
});
