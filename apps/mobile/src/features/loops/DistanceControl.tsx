import type { ActivityType } from '@streetglow/core/activity';
import { formatDistance } from '@streetglow/core/units';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useUnitSystem } from '../../data/account.ts';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { DistanceSlider } from './DistanceSlider.tsx';
import { getDistanceChoices } from './loop-distances.ts';

/** Distances are in the user's units. */
type DistanceControlProps = { type: ActivityType; distance: number; onChange: (distance: number) => void };

export function DistanceControl({ type, distance, onChange }: DistanceControlProps): ReactNode {
  const unitSystem = useUnitSystem();
  const [draftDistance, setDraftDistance] = useState<number | null>(null);
  const { unit } = formatDistance(null, unitSystem);
  const choices = getDistanceChoices(type, unitSystem);
  const isPreset = choices.presets.includes(distance);
  const customOption = isPreset ? { label: 'Custom' } : { label: `${distance} ${unit}`, icon: Pencil };

  function submitDraft(): void {
    onChange(draftDistance ?? distance);
    setDraftDistance(null);
  }

  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Loop distance"
        options={[
          ...choices.presets.map((value) => ({ value, label: `${value} ${unit}` })),
          { value: 'custom', ...customOption },
        ]}
        value={isPreset ? distance : 'custom'}
        onChange={(value) => (value === 'custom' ? setDraftDistance(distance) : onChange(value))}
      />
      <Sheet
        isVisible={draftDistance !== null}
        title="How far?"
        onClose={() => setDraftDistance(null)}
        footer={<Button label="Find loops" onPress={submitDraft} />}
      >
        <DistanceSlider
          choices={choices}
          unit={unit}
          distance={draftDistance ?? distance}
          onChange={setDraftDistance}
        />
      </Sheet>
    </>
  );
}
