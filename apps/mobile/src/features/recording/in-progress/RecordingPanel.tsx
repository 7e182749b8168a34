import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/tokens.ts';
import { useBottomPadding } from '../../../ui/use-bottom-padding.ts';
import { useIsSmallScreen } from '../../../ui/use-is-small-screen.ts';
import { PostHereControl } from '../../posts/PostHereControl.tsx';
import { ControlRow } from '../controls/ControlRow.tsx';
import type { RecordingMetrics } from '../recording-metrics.ts';
import type { Recording } from '../recording.ts';
import { FinishControl } from './FinishControl.tsx';
import { PauseButton } from './PauseButton.tsx';
import { RecordingStatistics } from './RecordingStatistics.tsx';

type RecordingPanelProps = { recording: Recording; metrics: RecordingMetrics };

export function RecordingPanel({ recording, metrics }: RecordingPanelProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isSmallScreen ? styles.smallStatistics : styles.statistics}
      >
        <RecordingStatistics type={recording.type} metrics={metrics} />
      </ScrollView>
      <ControlRow
        alignItems="flex-end"
        leading={<PostHereControl recording={recording} />}
        trailing={<FinishControl recording={recording} distanceMeters={metrics.distanceMeters} />}
      >
        <PauseButton recording={recording} />
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingHorizontal: spacing.screenMargin },
  statistics: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  smallStatistics: { gap: spacing.sm, paddingBottom: spacing.md },
});
