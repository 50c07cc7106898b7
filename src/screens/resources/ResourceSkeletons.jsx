import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../components/Skeleton';
import { useIsNarrow } from '../../components/useIsNarrow';
import { radii, sizes, spacing } from '../../theme';

/** Takes the height of a DayBar, so that the list does not move when the bars arrive. */
export function DayBarSkeleton() {
  return <SkeletonBlock height={10} style={styles.barSkeleton} />;
}

/** The search field, the view switch, the filters and the cards of the Resources tab. */
export function ResourcesTabSkeleton() {
  const isNarrow = useIsNarrow();
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.lg} />
      {!isNarrow && <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.md} />}
      <SkeletonBlock width="70%" height={36} borderRadius={radii.pill} />
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonRow />
          <DayBarSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DayListSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <SkeletonBlock width={128} height={18} />
          <DayBarSkeleton />
          <SkeletonBlock height={sizes.touchTarget} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  barSkeleton: { marginTop: spacing.xs, marginBottom: spacing.xl },
});
