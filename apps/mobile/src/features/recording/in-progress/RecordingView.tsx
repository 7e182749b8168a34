import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteProgressBar } from '../../route-following/RouteProgressBar.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { computeRecordingMetrics, computeTimerOrigin } from '../recording-metrics.ts';
import type { Recording } from '../recording.ts';
import { useCurrentTime } from '../use-current-time.ts';
import { Countdown } from './Countdown.tsx';
import { PauseBanner } from './PauseBanner.tsx';
import { RecordingOverlay } from './RecordingOverlay.tsx';
import { RecordingPanel } from './RecordingPanel.tsx';

/** The Record screen from Start until Finish. The map loads behind the countdown. */
export function RecordingView({ recording }: { recording: Recording }): ReactNode {
  // `updatedAt` is later when the clock was set back, until the next change corrects the recording.
  const nowMs = Math.max(useCurrentTime(computeTimerOrigin(recording)), recording.updatedAt);
  const metrics = computeRecordingMetrics(recording, nowMs);
  const isCountingDown = nowMs < recording.startedAt;
  return (
    <>
      {/* Flattening this view when aria-hidden turns false would detach and reattach the native map. */}
      <View collapsable={false} aria-hidden={isCountingDown} style={styles.content}>
        <RecordMap
          type={recording.type}
          position={recording.lastFix}
          line={recording.track.getLine()}
          isRecording
          paddingBottom={0}
        >
          <RecordingOverlay recording={recording} nowMs={nowMs} />
        </RecordMap>
        <RouteProgressBar />
        <PauseBanner recording={recording} metrics={metrics} />
        <RecordingPanel recording={recording} metrics={metrics} />
      </View>
      {isCountingDown && <Countdown recording={recording} nowMs={nowMs} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
