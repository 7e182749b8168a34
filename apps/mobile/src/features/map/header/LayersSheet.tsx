import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import type { MapSettings } from '../use-map-settings.ts';

type LayersSheetProps = {
  isVisible: boolean;
  settings: MapSettings;
  onChange: (changes: Partial<MapSettings>) => void;
  onClose: () => void;
};

export function LayersSheet({ isVisible, settings, onChange, onClose }: LayersSheetProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Show on the map" onClose={onClose}>
      <View>
        <SwitchRow
          leading={<Icon icon={Sparkles} color="accent" />}
          title="Glow"
          subtitle="Popular in the last 90 days"
          value={settings.isGlowVisible}
          onChange={(isGlowVisible) => onChange({ isGlowVisible })}
        />
        <SwitchRow
          leading={<Icon icon={MapPin} color="text" />}
          title="Pins"
          subtitle="Photos and notes left along the way"
          value={settings.arePinsVisible}
          onChange={(arePinsVisible) => onChange({ arePinsVisible })}
        />
        <SwitchRow
          leading={<Icon icon={Route} color="ownTrace" />}
          title="My routes"
          subtitle="Your latest in this area"
          value={settings.areOwnTracesVisible}
          onChange={(areOwnTracesVisible) => onChange({ areOwnTracesVisible })}
        />
      </View>
    </Sheet>
  );
}
