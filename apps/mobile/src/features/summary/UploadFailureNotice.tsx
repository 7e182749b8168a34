import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { retryUpload } from '../../data/uploads.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';
import { Notice } from '../../ui/Notice.tsx';
import { activityUploadHandler } from '../activities/activity-sync.ts';
import { useSyncStatus } from '../activities/use-sync-status.ts';

const REASON_BY_ERROR_CODE: Record<string, string> = {
  FORBIDDEN: 'Not allowed',
  PAYLOAD_TOO_LARGE: 'Too large to upload',
  CONFLICT: 'Part of the route didn’t arrive',
};

export function UploadFailureNotice({ activityId }: { activityId: string }): ReactNode {
  const services = useUserServices();
  const runWrite = useLocalWriteWithToast();
  const { errorCode } = useSyncStatus(activityId);
  if (errorCode === null) return null;
  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={REASON_BY_ERROR_CODE[errorCode] ?? 'Streetglow couldn’t accept this'}
      message="The activity and your changes to it are safe on this phone, but haven’t reached your account."
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry upload',
        onPress: () => runWrite(() => retryUpload(services, activityUploadHandler, activityId)),
      }}
    />
  );
}
