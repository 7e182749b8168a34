import type { Settings } from '@streetglow/api/contracts/account';
import { updateSetting } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { LOCAL_WRITE_ERROR_MESSAGE, useLocalWrite } from '../../data/use-local-write.ts';
import { useShowToast } from '../../ui/toast.ts';

/** Returns a function that stores a setting and reports a failed write in a toast. */
export function useUpdateSetting(): <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void {
  const services = useUserServices();
  const showToast = useShowToast();
  const { runWrite } = useLocalWrite();
  return (name, value) => {
    const isStored = runWrite(() => updateSetting(services, name, value));
    if (!isStored) showToast({ message: LOCAL_WRITE_ERROR_MESSAGE, tone: 'danger' });
  };
}
