import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { ActivityFileError, assertByteCount } from './activity-file-error.ts';
import { isFitFile, readFitFile } from './fit-reader.ts';
import { createGpxHandler } from './gpx-handler.ts';
import { buildImportedActivity, type ActivityLabels, type ImportedActivity } from './imported-activity.ts';
import { MAX_ACTIVITY_FILE_BYTES } from './limits.ts';
import { createTcxHandler } from './tcx-handler.ts';
import { readXmlFile } from './xml-reader.ts';

const XML_HANDLER_FACTORIES = new Map([
  ['gpx', createGpxHandler],
  ['trainingcenterdatabase', createTcxHandler],
]);

function isGzipFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

async function decompressGzip(bytes: Uint8Array): Promise<Uint8Array> {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_ACTIVITY_FILE_BYTES });
  } catch (cause) {
    if (cause instanceof Error && 'code' in cause && cause.code === 'ERR_BUFFER_TOO_LARGE') {
      throw new ActivityFileError('file_too_large', `expanded size exceeds ${MAX_ACTIVITY_FILE_BYTES} bytes`);
    }
    throw new ActivityFileError('malformed_file', 'gzip decompression failed', { cause });
  }
}

/**
 * Parses a GPX, FIT or TCX file, plain or gzipped. The content decides the format, because file names are unreliable.
 * Rejects with an `ActivityFileError` when the file is at fault.
 */
export async function parseActivityFile(fileBytes: Uint8Array, labels: ActivityLabels = {}): Promise<ImportedActivity> {
  assertByteCount(fileBytes.length, MAX_ACTIVITY_FILE_BYTES);
  const bytes = isGzipFile(fileBytes) ? await decompressGzip(fileBytes) : fileBytes;
  const content = isFitFile(bytes) ? await readFitFile(bytes) : await readXmlFile(bytes, XML_HANDLER_FACTORIES);
  return buildImportedActivity(content, labels);
}
