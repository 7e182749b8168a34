import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { accountEditHandler } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { retryUpload, type Upload } from '../../data/uploads.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';
import { Banner } from '../../ui/Banner.tsx';

/** The server trims earlier routes, so an edit protects them only after its upload. */
export function UnsyncedEditsBanner({ edits }: { edits: readonly Upload<unknown>[] }): ReactNode {
  const services = useUserServices();
  const runWrite = useLocalWriteWithToast();
  const failedEdits = edits.filter((edit) => edit.state === 'failed');

  function retryFailedEdits(): void {
    for (const { itemId } of failedEdits) retryUpload(services, accountEditHandler, itemId);
  }

  if (failedEdits.length === 0) {
    return <Banner icon={CloudOff} message="Saved on device. Earlier routes update when you’re connected." />;
  }
  return (
    <Banner
      icon={CloudAlert}
      tone="danger"
      message="Couldn’t update your earlier routes"
      action={{ label: 'Retry', onPress: () => runWrite(retryFailedEdits) }}
    />
  );
}
