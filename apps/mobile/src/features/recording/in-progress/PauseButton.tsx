import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useUserServices } from '../../../data/services.ts';
import { RoundControl } from '../controls/RoundControl.tsx';
import { pauseRecording, resumeRecording } from '../recording-actions.ts';
import { isPaused, type Recording } from '../recording.ts';

const PAUSE_ACTION = { label: 'Pause', icon: Pause, runAction: pauseRecording };
const RESUME_ACTION = { label: 'Resume', icon: Play, runAction: resumeRecording };

export function PauseButton({ recording }: { recording: Recording }): ReactNode {
  const services = useUserServices();
  const { label, icon, runAction } = isPaused(recording) ? RESUME_ACTION : PAUSE_ACTION;

  function togglePause(): void {
    services.platform.haptics.triggerHaptic('impact');
    runAction(services);
  }

  return (
    <RoundControl
      variant="primary"
      icon={icon}
      isFilled
      label={label}
      disabled={recording.pauseReason === 'finishing'}
      onPress={togglePause}
    />
  );
}
