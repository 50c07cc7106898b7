import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Card } from './Card';

export function SkeletonBlock({ width = '100%', height = 12, borderRadius = radii.sm, style }) {
  return <View style={[useStyles().block, { width, height, borderRadius }, style]} />;
}

/** A tile beside two lines: the shape of most rows. */
export function SkeletonRow({ tileSize = sizes.tile, tileRadius = radii.md }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={tileSize} height={tileSize} borderRadius={tileRadius} />
      <View style={styles.lines}>
        <SkeletonBlock width="65%" height={16} />
        <SkeletonBlock width="40%" />
      </View>
    </View>
  );
}

/** The container of a screen's skeleton, announced as "Loading". */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[useStyles().group, style]}
    >
      {children}
    </View>
  );
}

/** The skeleton of a list with one card per row. */
export function CardListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonRow />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The skeleton of a list of rows under day headers. `row` is that of one row. */
export function GroupedListSkeleton({ row = <SkeletonRow /> }) {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={18} style={useStyles().firstHeader} />
      <Card>
        {row}
        {row}
        {row}
      </Card>
      <SkeletonBlock width={128} height={18} />
      <Card>
        {row}
        {row}
      </Card>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: spacing.md },
  firstHeader: { marginTop: spacing.md },
  block: { backgroundColor: palette.divider, opacity: 0.7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
