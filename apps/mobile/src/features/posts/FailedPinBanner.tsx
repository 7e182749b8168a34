import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useUploads } from '../../data/uploads.ts';
import { Banner } from '../../ui/Banner.tsx';
import { postUploadHandler } from './post-uploads.ts';

/** Leads to a refused post, which may be far outside the map's region. */
export function FailedPinBanner(): ReactNode {
  const upload = useUploads(postUploadHandler).find(({ state, payload }) => state === 'failed' && payload.draft);
  if (!upload) return null;
  return (
    <Banner
      icon={CloudAlert}
      tone="danger"
      message="A pin didn’t upload"
      action={{
        label: 'View',
        accessibilityLabel: 'View the failed pin',
        onPress: () => router.navigate(`/pin/${upload.itemId}`),
      }}
    />
  );
}
