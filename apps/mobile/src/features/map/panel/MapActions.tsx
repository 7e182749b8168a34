import type { Coordinate } from '@streetglow/core/geometry';
import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapRegion } from '../../../platform/map.ts';
import { Button } from '../../../ui/Button.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { useLiveFriends } from '../../live/use-live-friends.ts';
import { LoopsButton } from '../../loops/LoopsButton.tsx';
import { NearbySummary } from '../../posts/NearbySummary.tsx';
import { useIsRecording } from '../../recording/recording-state.ts';

/** The bottom panel's content while nothing is selected. During a recording, `RecordingBar` replaces Record. */
export function MapActions({ position, region }: { position: Coordinate | null; region: MapRegion }): ReactNode {
  const liveCount = useLiveFriends().length;
  const isRecording = useIsRecording();
  return (
    <View style={styles.row}>
      <NearbySummary center={position ?? region} liveCount={liveCount} />
      <LoopsButton position={position} region={region} />
      {!isRecording && (
        <Button label="Record" icon={CircleDot} size="medium" onPress={() => router.navigate('/record')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
