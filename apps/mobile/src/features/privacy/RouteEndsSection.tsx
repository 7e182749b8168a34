import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useUpdateSetting } from '../account/use-update-setting.ts';
import { HiddenRadiusSlider } from './HiddenRadiusSlider.tsx';

export function RouteEndsSection(): ReactNode {
  const { hideEnds, endTrimMeters } = useAccount().settings;
  const updateSetting = useUpdateSetting();
  // A larger distance trims earlier routes for good, so only the value at the end of a drag is saved.
  const [draggedMeters, setDraggedMeters] = useState<number | null>(null);

  function saveTrimDistance(meters: number): void {
    updateSetting('endTrimMeters', meters);
    setDraggedMeters(null);
  }

  return (
    <Section title="Every route" footnote="Hiding more also trims your earlier routes. Hiding less never reveals them.">
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title="Hide start and finish"
          subtitle={hideEnds ? undefined : 'Friends can now see both'}
          value={hideEnds}
          onChange={(isEnabled) => updateSetting('hideEnds', isEnabled)}
        />
        <HiddenRadiusSlider
          label="Trim distance"
          radiusMeters={draggedMeters ?? endTrimMeters}
          isDisabled={!hideEnds}
          onChange={setDraggedMeters}
          onChangeEnd={saveTrimDistance}
        />
      </RowGroup>
    </Section>
  );
}
