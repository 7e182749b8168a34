import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useUserServices, type UserServices } from '../../../data/services.ts';
import { useShowToast } from '../../../ui/toast.ts';
import { attachDraftPhoto, hasPersistedComposer } from './composer-state.ts';

/** Android can destroy the app's activity while the camera is open, and then keeps the photo for the next launch. */
async function recoverPendingPhoto(services: UserServices): Promise<void> {
  const photo = await services.platform.photoPicker.recoverPendingPhoto();
  if (photo) await attachDraftPhoto(services, photo);
}

/** At launch, returns to the draft that was open, unless a link opened another screen. */
export function useReopenComposer(): void {
  const services = useUserServices();
  const showToast = useShowToast();
  const [initialPathname] = useState(usePathname());

  useEffect(() => {
    if (!hasPersistedComposer(services)) return;
    if (initialPathname === '/' || initialPathname === '/record') router.push('/compose');
    recoverPendingPhoto(services).catch(() =>
      showToast({ message: 'Couldn’t get your photo back. Add it again.', tone: 'danger' }),
    );
  }, [services, showToast, initialPathname]);
}
