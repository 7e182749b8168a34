import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { requestPermission, usePermissionStatus, useSettingsAction } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useServices } from '../../data/services.ts';
import { ListRow } from '../../ui/ListRow.tsx';

/** Shows the system prompt while it still can, as on a new phone, and otherwise opens the system settings. */
export function NotificationsRow(): ReactNode {
  const services = useServices();
  const status = usePermissionStatus('notifications');
  const settingsAction = useSettingsAction();
  const isOff = status === 'undetermined' || status === 'denied';

  async function changePermission(): Promise<void> {
    if (status === 'undetermined') await requestPermission(services, 'notifications');
    else settingsAction.onPress();
  }

  return (
    <ListRow
      icon={isOff ? BellOff : Bell}
      title="Notifications"
      subtitle={isOff ? 'No alerts from friends' : undefined}
      value={isOff ? 'Off' : 'On'}
      onPress={() => void changePermission().catch(logBackgroundError)}
    />
  );
}
