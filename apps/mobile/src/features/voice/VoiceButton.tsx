import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { useVoiceToggle } from './use-voice-toggle.ts';

/** The voice switch over the map during a recording. */
export function VoiceButton(): ReactNode {
  const { isVoiceEnabled, icon, toggleVoice } = useVoiceToggle();
  return (
    <IconButton
      icon={icon}
      label={isVoiceEnabled ? 'Turn voice off' : 'Turn voice on'}
      color={isVoiceEnabled ? 'accent' : 'text'}
      onPress={toggleVoice}
    />
  );
}
