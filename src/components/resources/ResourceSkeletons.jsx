import { sizes } from '../../theme';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../Skeleton';
import { DayBarSkeleton } from './ResourceCard';

export function ResourceListSkeleton({ hasDayBars = false }) {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonRow />
          {hasDayBars && <DayBarSkeleton />}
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
