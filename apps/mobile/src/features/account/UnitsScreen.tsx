import { UNIT_SYSTEMS } from '@streetglow/core/units';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { useServices } from '../../data/services.ts';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionRow } from '../../ui/OptionRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Section } from '../../ui/Section.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useUpdateSetting } from './use-update-setting.ts';

const UNIT_SYSTEM_LABELS = { metric: 'Kilometres', imperial: 'Miles' };

export function UnitsScreen(): ReactNode {
  const { locale, speech } = useServices().platform;
  const { settings } = useAccount();
  const updateSetting = useUpdateSetting();
  return (
    <ScrollScreen header={<Header title="Units and voice" />}>
      <Section title="Distance and pace">
        <RowGroup role="radiogroup" aria-label="Units">
          <OptionRow
            title="Same as my phone"
            subtitle={`Currently ${UNIT_SYSTEM_LABELS[locale.getUnitSystem()].toLowerCase()}`}
            isSelected={settings.unitSystem === null}
            onPress={() => updateSetting('unitSystem', null)}
          />
          {UNIT_SYSTEMS.map((unitSystem) => (
            <OptionRow
              key={unitSystem}
              title={UNIT_SYSTEM_LABELS[unitSystem]}
              isSelected={settings.unitSystem === unitSystem}
              onPress={() => updateSetting('unitSystem', unitSystem)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Voice" footnote="Hear each split, and a warning when you leave a route you’re following.">
        <RowGroup>
          <SwitchRow
            icon={Volume2}
            title="Voice updates"
            value={settings.isVoiceEnabled}
            onChange={(isEnabled) => updateSetting('isVoiceEnabled', isEnabled)}
          />
          <ListRow
            icon={Play}
            title="Play a sample"
            hasChevron={false}
            onPress={() => speech.speakText('This is how your splits will sound.')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
