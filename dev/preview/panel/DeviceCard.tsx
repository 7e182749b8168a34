import type { ReactElement } from 'react';
import { PanelCard, PanelSwitch } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

type DeviceCardProps = ConnectedPhone & {
  isSmallScreen: boolean;
  onSmallScreenChange: (isSmallScreen: boolean) => void;
};

export function DeviceCard({
  snapshot,
  updateSettings,
  isSmallScreen,
  onSmallScreenChange,
}: DeviceCardProps): ReactElement {
  return (
    <PanelCard title="Phone">
      <PanelSwitch label="Offline" isOn={!snapshot.isOnline} onChange={(isOn) => updateSettings({ isOnline: !isOn })} />
      <PanelSwitch
        label="Screen locked"
        isOn={snapshot.isLocked}
        onChange={(isLocked) => updateSettings({ isLocked })}
      />
      <PanelSwitch
        label="GPS signal"
        isOn={snapshot.hasGpsSignal}
        onChange={(hasGpsSignal) => updateSettings({ hasGpsSignal })}
      />
      <PanelSwitch
        label="Location services"
        isOn={snapshot.isLocationServiceEnabled}
        onChange={(isLocationServiceEnabled) => updateSettings({ isLocationServiceEnabled })}
      />
      <PanelSwitch
        label="Storage full"
        isOn={snapshot.isStorageFull}
        onChange={(isStorageFull) => updateSettings({ isStorageFull })}
      />
      <PanelSwitch label="Small screen (320 × 568)" isOn={isSmallScreen} onChange={onSmallScreenChange} />
    </PanelCard>
  );
}
