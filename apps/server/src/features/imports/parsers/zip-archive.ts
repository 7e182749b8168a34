import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { ActivityFileError, assertByteCount, type ActivityFileErrorCode } from './activity-file-error.ts';
import { MAX_ARCHIVE_DIRECTORY_BYTES, MAX_ARCHIVE_ENTRY_COUNT } from './limits.ts';

export type ArchiveEntry = {
  /** Unvalidated, so it must never become a file system path. */
  path: string;
  expandedBytes: number;
  readBytes(maxByteCount: number): Promise<Buffer>;
};

type ZipArchive = { entries: ArchiveEntry[]; close(): void };

const ZIP_SIGNATURE = Buffer.from('PK');

export async function isZipFile(filePath: string): Promise<boolean> {
  const firstBytes = await buffer(createReadStream(filePath, { end: ZIP_SIGNATURE.length - 1 }));
  return firstBytes.equals(ZIP_SIGNATURE);
}

/** Reads the central directory only. The caller closes the archive. */
export async function openZipArchive(filePath: string): Promise<ZipArchive> {
  // With `decodeStrings`, yauzl would refuse the whole archive for one absolute path, and misread the names from macOS.
  const zipFile = await openPromise(filePath, { autoClose: false, decodeStrings: false }).catch((error: unknown) => {
    throw convertZipError(error, 'malformed_archive');
  });
  try {
    return { entries: await listEntries(zipFile), close: () => zipFile.close() };
  } catch (error) {
    zipFile.close();
    throw convertZipError(error, 'malformed_archive');
  }
}

export function assertArchiveLimit(name: string, value: number, maxValue: number): void {
  if (value > maxValue) {
    throw new ActivityFileError('archive_too_large', `${name} must be at most ${maxValue}, received ${value}`);
  }
}

async function listEntries(zipFile: ZipFile): Promise<ArchiveEntry[]> {
  assertArchiveLimit('entryCount', zipFile.entryCount, MAX_ARCHIVE_ENTRY_COUNT);
  const entries: ArchiveEntry[] = [];
  let directoryBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    directoryBytes += entry.fileNameLength + entry.extraFieldLength + entry.fileCommentLength;
    assertArchiveLimit('directoryBytes', directoryBytes, MAX_ARCHIVE_DIRECTORY_BYTES);
    entries.push({
      path: entry.fileNameRaw.toString().replaceAll('\\', '/'),
      expandedBytes: entry.uncompressedSize,
      readBytes: (maxByteCount) => readEntry(zipFile, entry, maxByteCount),
    });
  }
  return entries;
}

/** yauzl stops at the declared size, but does not verify the checksum. */
async function readEntry(zipFile: ZipFile, entry: Entry, maxByteCount: number): Promise<Buffer> {
  assertByteCount(entry.uncompressedSize, maxByteCount);
  if (!entry.canDecodeFileData()) {
    const message = `entry is encrypted or has the unsupported compressionMethod ${entry.compressionMethod}`;
    throw new ActivityFileError('unsupported_encoding', message);
  }
  try {
    const bytes = await buffer(await zipFile.openReadStreamPromise(entry));
    if (crc32(bytes) !== entry.crc32) throw new ActivityFileError('malformed_file', `crc32 must be ${entry.crc32}`);
    return bytes;
  } catch (error) {
    throw convertZipError(error, 'malformed_file');
  }
}

/** yauzl reports malformed input as a plain `Error`. A failed system call is not the file's fault. */
function convertZipError(error: unknown, code: ActivityFileErrorCode): unknown {
  if (error instanceof ActivityFileError || (error instanceof Error && 'syscall' in error)) return error;
  return new ActivityFileError(code, 'ZIP decoding failed', { cause: error });
}
