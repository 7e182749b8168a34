import type { PermissionName, PermissionStatus } from '@streetglow/mobile/platform/permissions.ts';
import type { ReactElement } from 'react';
import { PanelCard, type PanelOption, PanelOptionGroup } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

const STATUS_OPTIONS: PanelOption<PermissionStatus>[] = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Deny' },
  { value: 'granted', label: 'Allow' },
];

const PERMISSIONS: { name: PermissionName; label: string; options: PanelOption<PermissionStatus>[] }[] = [
  { name: 'location', label: 'Location', options: [{ value: 'approximate', label: 'Approx.' }, ...STATUS_OPTIONS] },
  { name: 'backgroundLocation', label: 'Location “Always”', options: STATUS_OPTIONS },
  { name: 'motion', label: 'Motion', options: STATUS_OPTIONS },
  { name: 'notifications', label: 'Notifications', options: STATUS_OPTIONS },
  { name: 'camera', label: 'Camera', options: STATUS_OPTIONS },
];

export function PermissionsCard({ snapshot, runCommand }: ConnectedPhone): ReactElement {
  return (
    <PanelCard title="Permissions">
      {PERMISSIONS.map(({ name, label, options }) => (
        <div key={name} className="panel-row">
          {label}
          <PanelOptionGroup
            label={label}
            options={options}
            value={snapshot.permissions[name]}
            onChange={(status) => runCommand((controls) => controls.setPermission(name, status))}
          />
        </div>
      ))}
      {snapshot.settingsOpenCount > 0 && (
        <p key={snapshot.settingsOpenCount} className="panel-notice" role="status">
          The app opened Settings. Change its permissions here.
        </p>
      )}
    </PanelCard>
  );
}
