import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { buildTestActivity, uploadTestActivity } from '../../../test/test-activities.ts';
import { createRunArchive, uploadImport } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
const user = await createTestUser(server);
const upload = { ...buildTestActivity().upload, pointCount: 500_000 };

beforeAll(async () => {
  const ids = [upload.id, ...Array.from({ length: 199 }, () => randomUUID())];
  for (const id of ids) await user.api.activities.upsertActivity({ ...upload, id });
});

it('refuses a new activity beyond 100 million stored points', async () => {
  await expect(uploadTestActivity(user)).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
});

it('still accepts an edit', async () => {
  const edit = { traceVisibility: 'only_me', traceVisibilityEditedAt: upload.endedAt + 1 } as const;

  expect(await user.api.activities.upsertActivity({ ...upload, ...edit })).toHaveProperty('missingBatchIndexes');
});

it('fails an imported file', async () => {
  await uploadImport(user, { archive: await createRunArchive(1) });

  await server.runDueJobs();

  const { latestImport } = await user.api.imports.getLatestImport();
  expect(latestImport).toMatchObject({ isFinished: true, resultCounts: { imported: 0, failed: 1 } });
});
