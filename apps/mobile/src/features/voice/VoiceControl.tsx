import type { ReactNode } from 'react';
import { RoundControl } from '../recording/controls/RoundControl.tsx';
import { useVoiceToggle } from './use-voice-toggle.ts';

export function VoiceControl(): ReactNode {
  const { isVoiceEnabled, icon, toggleVoice } = useVoiceToggle();
  return (
    <RoundControl
      role="switch"
      aria-label="Voice"
      aria-checked={isVoiceEnabled}
      icon={icon}
      label={isVoiceEnabled ? 'Voice on' : 'Voice'}
      variant={isVoiceEnabled ? 'selected' : 'secondary'}
      onPress={toggleVoice}
    />
  );
}
