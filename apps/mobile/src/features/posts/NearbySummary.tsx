import type { Coordinate } from '@streetglow/core/geometry';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatPinCount } from './pin-labels.ts';
import { useNearbyPins, type NearbyQuery } from './use-nearby-pins.ts';

type NearbySummaryProps = { center: Coordinate; liveCount?: number };

function describePins(pinCount: number, { data, hasNextPage }: NearbyQuery): string {
  if (pinCount > 0) return hasNextPage ? `${pinCount}+ pins` : formatPinCount(pinCount);
  return data && !hasNextPage ? 'No pins yet' : 'See pins';
}

/** The title of the Map's panel, which opens the Nearby feed. */
export function NearbySummary({ center, liveCount = 0 }: NearbySummaryProps): ReactNode {
  const { pins, query } = useNearbyPins(center);
  const pinText = describePins(pins.length, query);
  const caption = liveCount > 0 ? `${pinText} · ${liveCount} live` : pinText;
  return (
    <Touchable
      aria-label={`Nearby: ${caption}`}
      onPress={() => router.navigate({ pathname: '/nearby', params: { lat: center.lat, lon: center.lon } })}
      style={styles.summary}
    >
      <View style={styles.titleRow}>
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.title}>
          Nearby
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" />
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
