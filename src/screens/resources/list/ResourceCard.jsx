import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DayBar } from '../../../components/DayBar';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { toDateString } from '../../../utils/time/wallClock';
import { formatResourceSummary } from '../formatResourceSummary';
import { listResourceTraits } from '../listResourceTraits';
import { ResourceHeading } from '../ResourceHeading';
import { DayBarSkeleton } from '../ResourceSkeletons';
import { getCurrentStatus } from './currentStatus';
import { CurrentStatusTag, formatCurrentStatus } from './CurrentStatusTag';

/** Without today's `availability`, the card has no bar and no status, rather than "free". */
export const ResourceCard = memo(function ResourceCard({
  resource,
  availability,
  isLoadingBar,
  now,
  onPress,
}) {
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const status = availability && getCurrentStatus(availability, now);
  const details = [
    status && formatCurrentStatus(status, now, formatters),
    formatResourceSummary(resource, formatters),
    ...listResourceTraits(resource, formatters).map(({ text }) => text),
    resource.isFavorite && formatters.t('resources.favorite'),
    resource.description,
  ];

  return (
    <Card
      aria-label={resource.name}
      aria-valuetext={details.filter(Boolean).join(', ')}
      onPress={() => onPress(resource)}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <ResourceHeading
        resource={resource}
        tag={status && <CurrentStatusTag status={status} now={now} />}
      />
      {availability && <DayBar date={toDateString(now)} availability={availability} now={now} />}
      {isLoadingBar && <DayBarSkeleton />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  narrowCard: { gap: spacing.xs, marginBottom: spacing.sm, padding: spacing.md },
});
