import type { ReactElement } from 'react';
import { PanelCard, PanelSwitch } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

type DeviceCardProps = ConnectedPhone & {
  isSmallScreen: boolean;
  onSmallScreenChange: (isSmallScreen: boolean) => void;
};

const SWITCHES = [
  { setting: 'isLocked', label: 'Screen locked' },
  { setting: 'hasGpsSignal', label: 'GPS signal' },
  { setting: 'isLocationServiceEnabled', label: 'Location services' },
  { setting: 'isStorageFull', label: 'Storage full' },
] as const;

export function DeviceCard({
  snapshot,
  updateSettings,
  isSmallScreen,
  onSmallScreenChange,
}: DeviceCardProps): ReactElement {
  return (
    <PanelCard title="Phone">
      <PanelSwitch label="Offline" isOn={!snapshot.isOnline} onChange={(isOn) => updateSettings({ isOnline: !isOn })} />
      {SWITCHES.map(({ setting, label }) => (
        <PanelSwitch
          key={setting}
          label={label}
          isOn={snapshot[setting]}
          onChange={(isOn) => updateSettings({ [setting]: isOn })}
        />
      ))}
      <PanelSwitch label="Small screen (320 × 568)" isOn={isSmallScreen} onChange={onSmallScreenChange} />
    </PanelCard>
  );
}
