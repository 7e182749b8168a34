import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { accountEditHandler } from '../../data/account.ts';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { retryUpload, useUploads } from '../../data/uploads.ts';
import { Notice } from '../../ui/Notice.tsx';

/** The server trims earlier routes, so an edit protects them only after its upload. */
export function UnsyncedEditsNotice(): ReactNode {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const edits = useUploads(accountEditHandler);
  const failedEdits = edits.filter((edit) => edit.state === 'failed');

  function retryFailedEdits(): void {
    for (const { itemId } of failedEdits) retryUpload(services, accountEditHandler, itemId);
  }

  if (failedEdits.length > 0) {
    return (
      <Notice
        icon={CloudAlert}
        tone="danger"
        title="A change didn’t reach Streetglow"
        message="It applies to new routes from this phone, but not yet to your earlier ones."
        action={{ label: 'Retry', onPress: retryFailedEdits }}
      />
    );
  }
  if (isOnline || edits.length === 0) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title="Saved on device"
      message="Your changes apply to new routes now, and to earlier ones once you’re online."
    />
  );
}
