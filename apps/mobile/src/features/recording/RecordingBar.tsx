import { formatDistance, formatDuration, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, sizes, spacing, tones } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { liveShareAtom } from '../live/live-share.ts';
import { computeRecordingMetrics, computeTimerOrigin } from './recording-metrics.ts';
import { useRecording } from './recording-state.ts';
import { isPaused } from './recording.ts';
import { useCurrentTime } from './use-current-time.ts';

/** Shows the recording in progress above the tab bar, and returns to it. */
export function RecordingBar(): ReactNode {
  const recording = useRecording();
  const isSharingLive = useAtomValue(liveShareAtom) !== null;
  const unitSystem = useUnitSystem();
  const nowMs = useCurrentTime(recording ? computeTimerOrigin(recording) : 0);
  if (!recording) return null;

  const metrics = computeRecordingMetrics(recording, nowMs);
  const distance = formatDistance(metrics.distanceMeters, unitSystem);
  const duration = formatDuration(metrics.elapsedSeconds);
  const activeStatus = isSharingLive
    ? { label: 'Sharing live', icon: Radio, ...tones.success }
    : { label: 'Recording', icon: ACTIVITY_TYPE_ICONS[recording.type], ...tones.accent };
  const pausedStatus = { label: isSharingLive ? 'Paused · live' : 'Paused', icon: Pause, ...tones.warning };
  const status = isPaused(recording) ? pausedStatus : activeStatus;

  return (
    <Touchable
      aria-label={`Return to your ${recording.type}. ${status.label}, ${joinMeasurement(distance)}, ${duration}`}
      onPress={() => router.navigate('/record')}
      style={[styles.bar, { backgroundColor: status.backgroundColor }]}
    >
      <Icon icon={status.icon} color={status.color} size={18} />
      <Text
        variant="control"
        color={status.color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.status}
      >
        {status.label}
      </Text>
      <Numeral {...distance} size="xs" />
      <Numeral value={duration} size="xs" />
      <Icon icon={ChevronUp} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  status: { flex: 1, marginLeft: -spacing.xs },
});
