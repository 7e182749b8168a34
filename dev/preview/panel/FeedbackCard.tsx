import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { PanelCard } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

/** The keys restart the highlight animation for each new event. */
export function FeedbackCard({ snapshot: { spokenTexts, hapticPatterns } }: ConnectedPhone): ReactElement {
  return (
    <PanelCard title="Voice and haptics">
      <div key={`speech-${spokenTexts.length}`} className="panel-item">
        <Volume2 size={18} />
        <span>{spokenTexts.at(-1) ?? 'Nothing spoken yet'}</span>
      </div>
      <div key={`haptic-${hapticPatterns.length}`} className="panel-item">
        <Vibrate size={18} />
        <span>{hapticPatterns.at(-1) ?? 'No haptics yet'}</span>
      </div>
    </PanelCard>
  );
}
