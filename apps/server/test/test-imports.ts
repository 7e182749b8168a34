import { randomUUID } from 'node:crypto';
import type { Activity } from '@streetglow/api/contracts/activities';
import { EXPORT_PATH } from '@streetglow/api/contracts/export';
import { getImportUploadPath, type ImportResult, type ImportUploadParameters } from '@streetglow/api/contracts/imports';
import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
import { DAY_MS } from '@streetglow/core/clock';
import { encodeFitFile } from '@streetglow/dev/simulation/activity-files.ts';
import { buildTestActivity, listActivities, type TestActivityOptions } from './test-activities.ts';
import type { TestUser } from './test-users.ts';
import { createZipFile } from './zip-files.ts';

type FileContent = string | Uint8Array;
type Recording = { type: ActivityType; title: string | null; stepCount: number | null; points: TrackPoint[] };

export const RECORDING_STARTED_AT = Date.parse('2027-01-08T07:00:00Z');

/** Returns the input of `writeGpx`, `encodeFitFile` and `encodeTcxFile`. */
export function buildRecording(options: TestActivityOptions = {}): Recording {
  const { upload, points } = buildTestActivity({ startedAt: RECORDING_STARTED_AT, ...options });
  return { type: upload.type, title: upload.title, stepCount: upload.stepCount, points };
}

/** Returns a ZIP file of runs on consecutive days. */
export function createRunArchive(runCount: number): Promise<Buffer> {
  const entries = Array.from({ length: runCount }, (_, index) => [
    `${index}.fit`,
    encodeFitFile(buildRecording({ startedAt: RECORDING_STARTED_AT - index * DAY_MS })),
  ]);
  return createZipFile(Object.fromEntries(entries));
}

export function sendImportUpload(
  user: TestUser,
  content: FileContent,
  {
    importId = randomUUID(),
    fileName = 'upload',
    timeZone = 'America/Montevideo',
  }: Partial<ImportUploadParameters> = {},
): Promise<Response> {
  const body = new Uint8Array(Buffer.from(content));
  return user.sendRequest(getImportUploadPath({ importId, fileName, timeZone }), { method: 'POST', body });
}

/** Uploads the files as one import, and returns its id. */
export async function uploadImport(user: TestUser, contentByName: Record<string, FileContent>): Promise<string> {
  const importId = randomUUID();
  for (const [fileName, content] of Object.entries(contentByName)) {
    const response = await sendImportUpload(user, content, { importId, fileName });
    if (!response.ok) throw new Error(`upload of ${fileName} failed: ${await response.text()}`);
  }
  return importId;
}

/** Imports the files, and returns the results and all activities of `user`. */
export async function importFiles(
  server: { runDueJobs(): Promise<void> },
  user: TestUser,
  contentByName: Record<string, FileContent>,
): Promise<{ id: string; results: ImportResult[]; activities: Activity[] }> {
  const id = await uploadImport(user, contentByName);
  await server.runDueJobs();
  const { results } = await user.api.imports.listResults({ id });
  return { id, results, activities: await listActivities(user) };
}

export async function downloadExportFile(user: TestUser): Promise<Buffer> {
  return Buffer.from(await (await user.sendRequest(EXPORT_PATH)).arrayBuffer());
}
