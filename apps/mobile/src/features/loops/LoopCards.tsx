import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RouteThumbnail } from '../../ui/RouteThumbnail.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import type { DecodedLoop } from './loop-queries.ts';
import { usePanelLayout } from './use-panel-layout.ts';

type LoopCardsProps = {
  loops: readonly DecodedLoop[];
  selectedLoop: DecodedLoop;
  onSelect: (loop: DecodedLoop) => void;
};

type LoopCardProps = { loop: DecodedLoop; name: string; isSelected: boolean; onPress: () => void };

const SKELETON_COUNT = 3;

export function LoopCards({ loops, selectedLoop, onSelect }: LoopCardsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Loops" style={styles.row}>
      {loops.map((loop, index) => (
        <LoopCard
          key={loop.geometry}
          loop={loop}
          name={`Loop ${index + 1}`}
          isSelected={loop === selectedLoop}
          onPress={() => onSelect(loop)}
        />
      ))}
    </View>
  );
}

export function LoopCardSkeletons(): ReactNode {
  const { cardHeight } = usePanelLayout();
  return (
    <LoadingState label="Finding loops" style={styles.row}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={styles.column}>
          <Skeleton height={cardHeight} radius={radii.card} />
        </View>
      ))}
    </LoadingState>
  );
}

function LoopCard({ loop, name, isSelected, onPress }: LoopCardProps): ReactNode {
  const { cardHeight, thumbnailSize } = usePanelLayout();
  const isSmallScreen = useIsSmallScreen();
  const distance = formatDistance(loop.lengthMeters, useUnitSystem(), 1);
  const lines = useMemo(() => [loop.line], [loop]);
  const popularPercent = Math.round(loop.popularShare * 100);
  const popularity = popularPercent > 0 ? `${popularPercent}% popular` : 'Quiet streets';
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${joinMeasurement(distance)}, ${popularity}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, styles.card, { minHeight: cardHeight }, isSelected && styles.selected]}
    >
      <RouteThumbnail lines={lines} size={thumbnailSize} color={isSelected ? 'ownTrace' : 'textSecondary'} />
      <View style={isSmallScreen ? styles.smallDetails : [styles.details, { minWidth: thumbnailSize }]}>
        <Numeral size="sm" {...distance} />
        <Text
          variant={isSmallScreen ? 'badge' : 'caption'}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {popularity}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.ownTrace },
  details: { paddingTop: spacing.xs },
  smallDetails: { alignItems: 'center' },
});
