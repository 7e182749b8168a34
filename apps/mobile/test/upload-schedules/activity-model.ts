import type { Activity } from '@streetglow/api/contracts/activities';
import { TRACE_VISIBILITIES } from '@streetglow/core/activity';
import type { TestUser } from '../../../server/test/test-users.ts';
import {
  deleteActivity,
  saveActivity,
  setActivityTitle,
  setTraceVisibility,
} from '../../src/features/activities/activity-actions.ts';
import { downloadActivityChanges } from '../../src/features/activities/activity-sync.ts';
import { listSavedActivities } from '../../src/features/activities/local-activities.ts';
import { storeTestActivity } from '../test-activities.ts';
import { selectItem, type UploadModel } from './schedules.ts';

const CHANGES = ['save', 'setVisibility', 'setVisibility', 'setTitle', 'delete'] as const;

export function createActivityModel(user: TestUser): UploadModel {
  let activities: Activity[] = [];
  return {
    applyChange(services, choice) {
      const activity = selectItem(activities, choice);
      switch (activity ? selectItem(CHANGES, choice) : 'save') {
        case 'save':
          activities.push(storeTestActivity(services, { state: 'finished', lengthMeters: 15 }).activity);
          return saveActivity(services, activities.at(-1)!.id);
        case 'setVisibility':
          activity.traceVisibility = selectItem(TRACE_VISIBILITIES, choice);
          return setTraceVisibility(services, activity.id, activity.traceVisibility);
        case 'setTitle':
          activity.title = `Run ${choice}`;
          return setActivityTitle(services, activity.id, activity.title);
        case 'delete':
          activities = activities.filter(({ id }) => id !== activity.id);
          return deleteActivity(services, activity.id);
      }
    },
    downloadChanges: downloadActivityChanges,
    getExpectedState: () => extractState(activities),
    readLocalState: (services) => extractState(listSavedActivities(services, 100)),
    loadServerState: async () => extractState((await user.api.activities.listChanges({})).activities),
  };
}

function extractState(activities: Activity[]) {
  return new Set(
    activities.map(({ id, title, traceVisibility, pointCount }) => [id, title, traceVisibility, pointCount]),
  );
}
