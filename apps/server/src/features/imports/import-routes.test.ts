import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request, type ClientRequest } from 'node:http';
import { getImportUploadPath, MAX_IMPORT_UPLOAD_BYTES } from '@streetglow/api/contracts/imports';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { sendImportUpload, uploadImport } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { getImportFilePath } from './import-files.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

/** Declares `sizeBytes`, and sends only the first bytes. */
async function startUpload(sizeBytes: number): Promise<ClientRequest> {
  const path = getImportUploadPath({ importId: randomUUID(), fileName: 'export.zip', timeZone: 'UTC' });
  const headers = { authorization: `Bearer ${await user.getSessionToken()}`, 'content-length': sizeBytes };
  const upload = request(server.url + path, { method: 'POST', headers });
  // Destroying an unfinished request emits an error.
  upload.on('error', () => undefined).write('PK');
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function listStoredFilePaths(): Promise<string[]> {
  const uploads = await server.database
    .selectFrom('importUploads')
    .innerJoin('imports', 'imports.id', 'importId')
    .select('importUploads.id')
    .where('userId', '=', user.id)
    .execute();
  return uploads.map(({ id }) => getImportFilePath(server.context.settings, id)).filter(existsSync);
}

it('refuses an upload above the limit before its body arrives', async () => {
  const [response] = await once(await startUpload(MAX_IMPORT_UPLOAD_BYTES + 1), 'response');

  expect(response.statusCode).toBe(413);
});

it('refuses an upload while 20 GB are unfinished', async () => {
  await startUpload(MAX_IMPORT_UPLOAD_BYTES);
  await startUpload(MAX_IMPORT_UPLOAD_BYTES);
  await expect.poll(listStoredFilePaths).toHaveLength(2);

  expect((await sendImportUpload(user, 'text')).status).toBe(429);
});

it('deletes the partial file when the client disconnects', async () => {
  const upload = await startUpload(1000);
  await expect.poll(listStoredFilePaths).toHaveLength(1);
  const [filePath] = await listStoredFilePaths();

  upload.destroy();

  await expect.poll(() => existsSync(filePath!)).toBe(false);
});

it('reports no import while its only upload is incomplete', async () => {
  await startUpload(1000);
  await expect.poll(listStoredFilePaths).toHaveLength(1);

  expect(await user.api.imports.getLatestImport()).toEqual({ latestImport: null });
});

it('refuses an unknown time zone', async () => {
  const response = await sendImportUpload(user, 'text', { timeZone: 'Mars/Olympus' });

  expect(await response.json()).toMatchObject({ code: 'BAD_REQUEST', message: expect.stringContaining('timeZone') });
});

it('refuses a signed-out upload', async () => {
  const path = getImportUploadPath({ importId: randomUUID(), fileName: 'run.gpx', timeZone: 'UTC' });

  expect((await fetch(server.url + path, { method: 'POST', body: 'text' })).status).toBe(401);
});

it('refuses an upload to another user’s import', async () => {
  const importId = await uploadImport(await createTestUser(server), { 'run.gpx': 'text' });

  expect((await sendImportUpload(user, 'text', { importId })).status).toBe(404);
});

it.each(['listResults', 'setVisibility', 'stopImport'] as const)(
  'hides another user’s import from %s',
  async (name) => {
    const id = await uploadImport(await createTestUser(server), { 'run.gpx': 'text' });

    await expect(user.api.imports[name]({ id, traceVisibility: 'everyone' })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  },
);
