import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { STATUS_APPEARANCES } from '../../../components/reservations/StatusLabel';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatDateSpan, formatRecurrence } from '../../../i18n/formatRecurrence';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';

/** Who reserved what, the pattern in words, and the number of occurrences with each status. */
export function SeriesSummary({ series: { recurrence, items } }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const [first] = items;

  const statusTags = Object.entries(STATUS_APPEARANCES).map(([status, appearance]) => {
    const total = items.filter((item) => item.status === status).length;
    const label = t('series.statusCount', { status: t(`common.status.${status}`), total });
    return total > 0 && <Tag key={status} label={label} {...appearance} />;
  });

  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="overline" color="accentOnBrand">
        {first.userDisplayName}
      </Text>
      <Text role="heading" variant="title" color="onBrand">
        {first.resourceName}
      </Text>
      <View>
        <Text variant="label" color="onBrand">
          {formatRecurrence(recurrence, formatters)}
        </Text>
        <Text variant="caption" color="secondaryOnBrand">
          {formatDateSpan(items, formatters)}
        </Text>
      </View>
      {first.description ? <Text color="secondaryOnBrand">{first.description}</Text> : null}
      <View style={styles.tags}>{statusTags}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
