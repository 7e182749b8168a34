import type { Activity } from '@streetglow/api/contracts/activities';
import { useCallback } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { findActivity, findActivityState } from './local-activities.ts';

/** Returns null unless the activity is finished or saved. */
export function useActivity(activityId: string): { activity: Activity; isSaved: boolean } | null {
  const readActivity = useCallback(
    (services: UserServices) => {
      const activity = findActivity(services, activityId);
      return activity && { activity, isSaved: findActivityState(services, activityId) === 'saved' };
    },
    [activityId],
  );
  return useLocalData('activities', readActivity);
}
