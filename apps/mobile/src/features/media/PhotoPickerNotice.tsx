import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useSettingsAction } from '../../data/device-hooks.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { UNREADABLE_PHOTO_MESSAGE } from './upload-photo.ts';
import type { PhotoPickerIssue } from './use-photo-picker.ts';

export function PhotoPickerNotice({ issue }: { issue: PhotoPickerIssue | null }): ReactNode {
  const settingsAction = useSettingsAction();
  if (issue === null) return null;
  if (issue === 'unreadableFile') return <ErrorText message={UNREADABLE_PHOTO_MESSAGE} />;
  if (issue === 'cameraFailed') return <ErrorText message="The camera didn’t work. Try again, or choose a photo." />;
  return (
    <Notice
      icon={CameraOff}
      tone="warning"
      title="Camera access is off"
      message="Allow it in Settings to take a photo. You can still choose one from your library."
      action={settingsAction}
    />
  );
}
