import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { spacing } from '../../ui/tokens.ts';

export function NearbySkeleton(): ReactNode {
  return (
    <LoadingState label="Loading pins" style={styles.list}>
      <CardSkeleton />
      <CardSkeleton />
    </LoadingState>
  );
}

function CardSkeleton(): ReactNode {
  return (
    <Card hasPadding={false}>
      <Skeleton height={200} radius={0} />
      <View style={styles.content}>
        <Skeleton width="85%" />
        <View style={styles.authorRow}>
          <Skeleton width={32} height={32} />
          <Skeleton width="45%" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screenMargin },
  content: { gap: spacing.lg, padding: spacing.lg },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
