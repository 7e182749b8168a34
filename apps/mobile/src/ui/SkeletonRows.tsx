import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton.tsx';
import { radii, spacing } from './tokens.ts';

type SkeletonRowsProps = { rowCount?: number; leading?: 'avatar' | 'thumbnail'; avatarSize?: number };

const TITLE_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

/** The placeholder of a list of people or activities. */
export function SkeletonRows({ rowCount = 4, leading = 'avatar', avatarSize = 52 }: SkeletonRowsProps): ReactNode {
  const hasThumbnail = leading === 'thumbnail';
  return Array.from({ length: rowCount }, (_value, index) => (
    <View key={index} style={styles.row}>
      {hasThumbnail ? (
        <Skeleton width={76} height={76} radius={radii.thumbnail} />
      ) : (
        <Skeleton width={avatarSize} height={avatarSize} />
      )}
      <View style={styles.lines}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
        {hasThumbnail && <Skeleton width="30%" />}
        <Skeleton width="80%" />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
