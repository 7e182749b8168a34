import { TRACE_VISIBILITIES } from '@streetglow/core/activity';
import { countSchema, defineRoute, idSchema, type } from '../schema.ts';

export const BYTES_PER_GIGABYTE = 1_000_000_000;
/** A Strava export also holds the account's photos and videos. */
export const MAX_IMPORT_UPLOAD_BYTES = 10 * BYTES_PER_GIGABYTE;
export const MAX_FILE_NAME_CHARACTERS = 255;

/** `timeZone` applies to an activity that has neither a time zone nor a position. */
export type ImportUploadParameters = { importId: string; fileName: string; timeZone: string };

/** A POST request to this path takes one file as its body, and is answered with 202. */
export function getImportUploadPath({ importId, fileName, timeZone }: ImportUploadParameters): string {
  return `/imports/${importId}/files?${new URLSearchParams({ fileName, timeZone }).toString()}`;
}

const importIdSchema = type({ id: idSchema });
const importVisibilitySchema = importIdSchema.merge({ traceVisibility: type.enumerated(...TRACE_VISIBILITIES) });

const importSummarySchema = importVisibilitySchema.merge({
  isFinished: 'boolean',
  /** An archive counts as one file until its first result. */
  fileCount: countSchema,
  resultCounts: { imported: countSchema, duplicate: countSchema, skipped: countSchema, failed: countSchema },
});
export type ImportSummary = typeof importSummarySchema.infer;

const importResultSchema = type({
  id: 'string',
  fileName: 'string',
  status: "'imported' | 'duplicate' | 'skipped' | 'failed'",
  /** Tells the user why the file was skipped or failed. */
  message: 'string | null',
  /** The new activity, or the existing one that a duplicate matches. Null once that is deleted. */
  activityId: idSchema.or('null'),
});
export type ImportResult = typeof importResultSchema.infer;

const importResultPageSchema = type({ results: importResultSchema.array(), nextOffset: countSchema.or('null') });
export type ImportResultPage = typeof importResultPageSchema.infer;

export const importsContract = {
  getLatestImport: defineRoute('GET', '/imports/latest', 'Get the progress of the newest import').output(
    type({ latestImport: importSummarySchema.or('null') }),
  ),

  listResults: defineRoute('GET', '/imports/{id}/results', 'List the result of each file, failures first')
    .input(importIdSchema.merge({ offset: countSchema.default(0) }))
    .output(importResultPageSchema),

  setVisibility: defineRoute('PUT', '/imports/{id}/visibility', 'Set the visibility of the imported activities').input(
    importVisibilitySchema,
  ),

  stopImport: defineRoute('POST', '/imports/{id}/stop', 'Stop an import and keep what it has added').input(
    importIdSchema,
  ),
};
