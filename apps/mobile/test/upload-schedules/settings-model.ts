import { randomUUID } from 'node:crypto';
import type { Account } from '@streetglow/api/contracts/account';
import type { TestUser } from '../../../server/test/test-users.ts';
import {
  deletePrivacyZone,
  downloadAccount,
  getAccount,
  savePrivacyZone,
  updateSetting,
} from '../../src/data/account.ts';
import { TEST_ROUTE_START } from '../test-activities.ts';
import { selectItem, type UploadModel } from './schedules.ts';

const CHANGES = ['setVisibility', 'setVisibility', 'saveZone', 'saveZone', 'deleteZone'] as const;
const VISIBILITIES = ['everyone', 'friends', 'only_me'] as const;

export function createSettingsModel(user: TestUser): UploadModel {
  const zoneId = randomUUID();
  const state: ReturnType<typeof extractState> = { defaultPostVisibility: 'friends', zones: [] };
  return {
    applyChange(services, choice) {
      switch (selectItem(CHANGES, choice)) {
        case 'setVisibility':
          state.defaultPostVisibility = selectItem(VISIBILITIES, choice);
          return updateSetting(services, 'defaultPostVisibility', state.defaultPostVisibility);
        case 'saveZone':
          state.zones = [{ id: zoneId, kind: 'home', ...TEST_ROUTE_START, radiusMeters: 200 + choice }];
          return savePrivacyZone(services, state.zones[0]!);
        case 'deleteZone':
          state.zones = [];
          return deletePrivacyZone(services, zoneId);
      }
    },
    downloadChanges: downloadAccount,
    getExpectedState: () => state,
    readLocalState: (services) => extractState(getAccount(services)),
    loadServerState: async () => extractState(await user.api.account.getAccount()),
  };
}

function extractState({ settings, zones }: Account) {
  return { defaultPostVisibility: settings.defaultPostVisibility, zones };
}
