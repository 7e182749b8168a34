import { countSchema, defineRoute, type } from '../schema.ts';

/** `GET /export` streams the ZIP archive, without a Content-Length. */
export const EXPORT_PATH = '/export';

export function getExportFileName(exportedAt: number): string {
  const utcDate = new Date(exportedAt).toISOString().slice(0, 'YYYY-MM-DD'.length);
  return `streetglow-${utcDate}.zip`;
}

const exportSummarySchema = type({ activityCount: countSchema, postCount: countSchema, estimatedBytes: 'number > 0' });
export type ExportSummary = typeof exportSummarySchema.infer;

export const exportContract = {
  getSummary: defineRoute('GET', '/export/summary', 'Count what an export would hold').output(exportSummarySchema),

  /** The phone's downloader does not report a status code, so the app asks here first. */
  prepareDownload: defineRoute('POST', '/export/prepare', 'Check that a download is allowed now')
    .errors({ TOO_MANY_REQUESTS: { message: 'the hourly number of exports is used up' } })
    .output(exportSummarySchema),
};
