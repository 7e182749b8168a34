import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { openComposer } from './composer/open-composer.ts';
import { isHiddenFromAudience, type Pin } from './pins.ts';
import { UploadFailureNotice } from './UploadFailureNotice.tsx';

/** Explains why an own pin has not reached its audience. */
export function PinNotice({ pin }: { pin: Pin }): ReactNode {
  const services = useUserServices();
  const { draft, syncState, errorCode } = pin;
  if (!draft) return null;
  if (errorCode) return <UploadFailureNotice draft={draft} errorCode={errorCode} />;
  if (syncState === 'uploading') return <Banner icon={CloudUpload} tone="neutral" message="Uploading…" />;
  if (syncState === 'queued') {
    const message = draft.isNew
      ? 'It goes up by itself as soon as you’re connected.'
      : 'Others see the old version until you’re connected.';
    return <Notice icon={CloudOff} tone="warning" title="Saved on device" message={message} />;
  }
  if (!isHiddenFromAudience(pin)) return null;
  return (
    <Notice
      icon={EyeOff}
      tone="warning"
      title="Hidden from others"
      message="This spot is in a hidden zone, or near the start or finish of your route."
      action={{ label: 'Move or share it', onPress: () => openComposer(services, draft) }}
    />
  );
}
