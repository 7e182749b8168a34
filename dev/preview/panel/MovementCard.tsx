import { MINUTE_MS } from '@streetglow/core/clock';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { MAX_CLOCK_OFFSET_MS } from '../phone/movement-simulator.ts';
import type { PhoneSettings } from '../phone/phone-controls.ts';
import { PanelCard, type PanelOption, PanelOptionGroup } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

const MOVEMENT_OPTIONS: PanelOption<PhoneSettings['movement']>[] = [
  { value: 'stand', label: 'Stand', Icon: PersonStanding },
  { value: 'walk', label: 'Walk', Icon: Footprints },
  { value: 'run', label: 'Run', Icon: Zap },
  { value: 'ride', label: 'Ride', Icon: Bike },
  { value: 'drive', label: 'Drive', Icon: Car },
];

const TIME_SCALE_OPTIONS = [1, 5, 20, 60].map((value) => ({ value, label: `${value}×` }));

function describeClock(clockOffsetMs: number): string {
  if (clockOffsetMs >= MAX_CLOCK_OFFSET_MS) return 'Reset the clock to speed up time again.';
  if (clockOffsetMs < MINUTE_MS) return 'Time speeds up while you record.';
  return `The clock is ${Math.round(clockOffsetMs / MINUTE_MS)} min ahead.`;
}

export function MovementCard({ snapshot, runCommand, updateSettings }: ConnectedPhone): ReactElement {
  const { movement, timeScale, clockOffsetMs, isRecordingUpdatesActive } = snapshot;
  return (
    <PanelCard title="Movement">
      <PanelOptionGroup
        label="Movement"
        options={MOVEMENT_OPTIONS}
        value={movement}
        onChange={(value) => updateSettings({ movement: value })}
      />
      <PanelOptionGroup
        label="Time speed"
        options={TIME_SCALE_OPTIONS}
        value={timeScale}
        onChange={(value) => updateSettings({ timeScale: value })}
      />
      <p>{describeClock(clockOffsetMs)}</p>
      <div className="panel-actions">
        <button type="button" onClick={() => runCommand((controls) => controls.setPosition(DEMO_HOME))}>
          Jump home
        </button>
        <button
          type="button"
          disabled={clockOffsetMs === 0 || isRecordingUpdatesActive}
          onClick={() => runCommand((controls) => controls.resetClock())}
        >
          Reset clock
        </button>
      </div>
    </PanelCard>
  );
}
