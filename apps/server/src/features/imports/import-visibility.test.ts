import { beforeEach, expect, it } from 'vitest';
import { listActivities, TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { listGlowAround } from '../../../test/test-glow.ts';
import { createRunArchive, importFiles, RECORDING_STARTED_AT } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

const archive = await createRunArchive(2);

it('lists every imported activity as changed', async () => {
  const { id } = await importFiles(server, user, { archive });
  const { lastChangeNumber } = await user.api.activities.listChanges({});

  await user.api.imports.setVisibility({ id, traceVisibility: 'friends' });

  const changes = await user.api.activities.listChanges({ afterChangeNumber: lastChangeNumber });
  expect(changes.activities).toMatchObject([{ traceVisibility: 'friends' }, { traceVisibility: 'friends' }]);
});

it('does not change the activity that a duplicate matched', async () => {
  const recorded = await uploadTestActivity(user, { startedAt: RECORDING_STARTED_AT, traceVisibility: 'only_me' });
  const { id } = await importFiles(server, user, { archive });

  await user.api.imports.setVisibility({ id, traceVisibility: 'friends' });

  expect(await listActivities(user)).toContainEqual(recorded);
});

it('adds glow once three users have shared their imports with everyone', async () => {
  for (const importer of [user, await createTestUser(server), await createTestUser(server)]) {
    const { id } = await importFiles(server, importer, { archive });
    await importer.api.imports.setVisibility({ id, traceVisibility: 'everyone' });
  }
  await server.runDueJobs();

  const routeMidpoint = { ...TEST_ORIGIN, lon: TEST_ORIGIN.lon + 0.02 };
  expect(await listGlowAround(user, routeMidpoint)).not.toEqual([]);
});
