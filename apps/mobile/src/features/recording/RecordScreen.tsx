import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/tokens.ts';
import { RecordingView } from './in-progress/RecordingView.tsx';
import { ReadyView } from './ready/ReadyView.tsx';
import { useRecording } from './recording-state.ts';

export function RecordScreen(): ReactNode {
  const recording = useRecording();
  return <View style={styles.screen}>{recording ? <RecordingView recording={recording} /> : <ReadyView />}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
