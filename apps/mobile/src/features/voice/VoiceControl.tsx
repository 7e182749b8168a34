import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useUpdateSetting } from '../account/use-update-setting.ts';
import { RoundControl } from '../recording/controls/RoundControl.tsx';
import { speakCue } from './speak-cue.ts';

export function VoiceControl(): ReactNode {
  const services = useUserServices();
  const { isVoiceEnabled } = useAccount().settings;
  const updateSetting = useUpdateSetting();

  function toggleVoice(): void {
    updateSetting('isVoiceEnabled', !isVoiceEnabled);
    // Lets the user check the volume. It is silent after turning voice off.
    speakCue(services, 'Voice updates on.');
  }

  return (
    <RoundControl
      role="switch"
      aria-label="Voice"
      aria-checked={isVoiceEnabled}
      icon={isVoiceEnabled ? Volume2 : VolumeOff}
      label={isVoiceEnabled ? 'Voice on' : 'Voice'}
      variant={isVoiceEnabled ? 'selected' : 'secondary'}
      onPress={toggleVoice}
    />
  );
}
