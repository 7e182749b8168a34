import type { Settings } from '@streetglow/api/contracts/account';
import { updateSetting } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';

/** The returned callback stores a setting and reports a failed write in a toast. */
export function useUpdateSetting(): <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void {
  const services = useUserServices();
  const runWrite = useLocalWriteWithToast();
  return (name, value) => {
    runWrite(() => updateSetting(services, name, value));
  };
}
