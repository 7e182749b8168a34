import type { LucideIcon } from 'lucide-react-native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useAccount } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useUpdateSetting } from '../account/use-update-setting.ts';
import { speakCue } from './speak-cue.ts';

type VoiceToggle = { isVoiceEnabled: boolean; icon: LucideIcon; toggleVoice: () => void };

export function useVoiceToggle(): VoiceToggle {
  const services = useUserServices();
  const { isVoiceEnabled } = useAccount().settings;
  const updateSetting = useUpdateSetting();

  function toggleVoice(): void {
    updateSetting('isVoiceEnabled', !isVoiceEnabled);
    // Lets the user check the volume. It is silent after turning voice off.
    speakCue(services, 'Voice updates on.');
  }

  return { isVoiceEnabled, icon: isVoiceEnabled ? Volume2 : VolumeOff, toggleVoice };
}
