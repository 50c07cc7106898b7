import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ReservationRowSkeleton } from '../../../components/reservations/ReservationRowSkeleton';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatDateSpan, formatRecurrence } from '../../../i18n/formatRecurrence';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, spacing } from '../../../theme';
import { isException } from '../../../utils/reservations/seriesPattern';
import { STATUSES } from '../../../utils/reservations/statuses';

export function SeriesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={168} borderRadius={radii.xl} />
      <Card>
        <ReservationRowSkeleton hasTimes={false} />
        <ReservationRowSkeleton hasTimes={false} />
        <ReservationRowSkeleton hasTimes={false} />
      </Card>
    </Skeleton>
  );
}

/** Who reserved what, the pattern in words, and the number of occurrences with each status. */
export function SeriesSummary({ series: { recurrence, items }, typical }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const exceptionCount = items.filter((item) => isException(item, typical)).length;

  const statusTags = Object.entries(STATUSES).map(([status, { tone, icon }]) => {
    const total = items.filter((item) => item.status === status).length;
    const label = t('series.statusCount', { status: t(`common.status.${status}`), total });
    return total > 0 && <Tag key={status} label={label} tone={tone} icon={icon} />;
  });

  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="overline" color="accentOnBrand">
        {typical.userDisplayName}
      </Text>
      <Text role="heading" variant="title" color="onBrand">
        {typical.resourceName}
      </Text>
      <View>
        <Text variant="label" color="onBrand">
          {formatRecurrence(recurrence, formatters)}
        </Text>
        <Text variant="caption" color="secondaryOnBrand">
          {formatDateSpan(items, formatters)}
        </Text>
      </View>
      {typical.description ? <Text color="secondaryOnBrand">{typical.description}</Text> : null}
      <View style={styles.tags}>
        {statusTags}
        {exceptionCount > 0 && (
          <Tag
            tone="warning"
            icon="pencil-outline"
            label={t('series.exceptions', { count: exceptionCount })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
