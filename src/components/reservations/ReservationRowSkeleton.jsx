import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { SkeletonBlock } from '../Skeleton';

/** The skeleton of a ReservationRow, or of an OccurrenceRow when `hasTimes` is false. */
export function ReservationRowSkeleton({ hasTimes = true }) {
  return (
    <View style={styles.row}>
      {hasTimes && (
        <View style={styles.column}>
          <SkeletonBlock width={44} height={16} />
          <SkeletonBlock width={36} />
        </View>
      )}
      <View style={[styles.column, styles.texts]}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="45%" />
      </View>
      <SkeletonBlock width={88} height={24} borderRadius={radii.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.tile, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.sm },
  texts: { flex: 1 },
});
