import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../server/test/test-server.ts';
import { createTestUser } from '../../../server/test/test-users.ts';
import { createActivityModel } from '../../test/upload-schedules/activity-model.ts';
import { createMessageModel } from '../../test/upload-schedules/message-model.ts';
import { createPostModel } from '../../test/upload-schedules/post-model.ts';
import { createScheduledPhone } from '../../test/upload-schedules/scheduled-phone.ts';
import { applyStep, scheduleArbitrary } from '../../test/upload-schedules/schedules.ts';
import { createSettingsModel } from '../../test/upload-schedules/settings-model.ts';
import { countUploads } from './uploads.ts';

const server = await startTestServer();

it.each([
  ['activities', 400, createActivityModel],
  ['posts', 250, createPostModel],
  ['settings', 250, createSettingsModel],
  ['messages', 150, createMessageModel],
])(
  'keeps exactly the latest version of %s in %i schedules of faults',
  { timeout: 300_000 },
  async (_name, numRuns, createModel) => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const user = await createTestUser(server);
      const phone = await createScheduledPhone(server, user);
      const model = await createModel(user, server);
      function expectCurrentLocalState() {
        if (model.readLocalState) expect(model.readLocalState(phone.getServices())).toEqual(model.getExpectedState());
      }

      for (const step of schedule) {
        await applyStep(phone, model, step);
        expectCurrentLocalState();
      }
      await phone.finishUploads();

      expectCurrentLocalState();
      expect(await model.loadServerState()).toEqual(model.getExpectedState());
      expect(countUploads(phone.getServices())).toBe(0);
    });
    await fc.assert(property, { seed: 1, numRuns });
  },
);
