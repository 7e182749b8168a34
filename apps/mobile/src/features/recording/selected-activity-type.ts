import type { ActivityType } from '@streetglow/core/activity';
import { atom, useAtomValue } from 'jotai';
import { useLocalData } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { listSavedActivities } from '../activities/local-activities.ts';

/** The type of the next recording. Null until the user chooses one. */
export const selectedActivityTypeAtom = atom<ActivityType | null>(null);

function readLastActivityType(services: UserServices): ActivityType {
  return listSavedActivities(services, 1)[0]?.type ?? 'run';
}

export function useSelectedActivityType(): ActivityType {
  const lastType = useLocalData('activities', readLastActivityType);
  return useAtomValue(selectedActivityTypeAtom) ?? lastType;
}
