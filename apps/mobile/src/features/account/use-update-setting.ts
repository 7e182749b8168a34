import type { Settings } from '@streetglow/api/contracts/account';
import { updateSetting } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useShowToast } from '../../ui/toast.ts';

export const LOCAL_WRITE_ERROR_MESSAGE = 'Couldn’t save that. Check that your phone has free space.';

/** Returns a function that stores a setting and reports a failed write in a toast. */
export function useUpdateSetting(): <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void {
  const services = useUserServices();
  const showToast = useShowToast();
  return (name, value) => {
    try {
      updateSetting(services, name, value);
    } catch {
      showToast({ message: LOCAL_WRITE_ERROR_MESSAGE, tone: 'danger' });
    }
  };
}
