import { useMutation } from '@tanstack/react-query';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices, type Services } from '../../data/services.ts';
import type { PickedPhoto } from '../../platform/files.ts';

export type PhotoPickerIssue = 'cameraDenied' | 'cameraFailed' | 'unreadableFile';

type PhotoPickerControls = {
  takePhoto: () => void;
  choosePhoto: () => void;
  /** True until `onPhotoPicked` has finished. */
  isPending: boolean;
  issue: PhotoPickerIssue | null;
};

type PickerResult = { photo?: PickedPhoto | null; issue?: PhotoPickerIssue };

async function launchCamera(services: Services): Promise<PickerResult> {
  if ((await requestPermission(services, 'camera')) !== 'granted') return { issue: 'cameraDenied' };
  return services.platform.photoPicker.takePhoto().then(
    (photo) => ({ photo }),
    () => ({ issue: 'cameraFailed' }),
  );
}

function launchLibrary({ platform }: Services): Promise<PickerResult> {
  return platform.photoPicker.choosePhoto().then(
    (photo) => ({ photo }),
    () => ({ issue: 'unreadableFile' }),
  );
}

/** `onPhotoPicked` reports its own errors. */
export function usePhotoPicker(onPhotoPicked: (photo: PickedPhoto) => void | Promise<void>): PhotoPickerControls {
  const services = useServices();
  const isCameraPermitted = usePermissionStatus('camera') === 'granted';
  const mutation = useMutation({
    mutationFn: (launchPicker: typeof launchCamera) => launchPicker(services),
    onSuccess: ({ photo }) => photo && onPhotoPicked(photo),
  });
  const issue = mutation.data?.issue ?? null;
  return {
    takePhoto: () => mutation.mutate(launchCamera),
    choosePhoto: () => mutation.mutate(launchLibrary),
    isPending: mutation.isPending,
    issue: issue === 'cameraDenied' && isCameraPermitted ? null : issue,
  };
}
