import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

export function ThreadSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock width="75%" height={96} borderRadius={radii.lg} />
        <SkeletonBlock width="50%" height={60} borderRadius={radii.lg} style={styles.own} />
        <SkeletonBlock width="65%" height={78} borderRadius={radii.lg} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
  own: { alignSelf: 'flex-end' },
});
