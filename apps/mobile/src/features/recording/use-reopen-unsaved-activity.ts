import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useUserServices } from '../../data/services.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';

/** At launch or sign-in, returns to the recording or its unsaved Summary, unless a link opened another screen. */
export function useReopenUnsavedActivity(): void {
  const services = useUserServices();
  const [initialPathname] = useState(usePathname());

  useEffect(() => {
    if (initialPathname !== '/' && initialPathname !== '/record') return;
    const activity = findUnsavedActivity(services);
    if (activity) router.navigate(activity.state === 'finished' ? `/activity/${activity.id}` : '/record');
  }, [services, initialPathname]);
}
