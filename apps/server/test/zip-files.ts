import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';

/** Stores the entries uncompressed, so that a test can find and corrupt their bytes. */
export function createZipFile(
  contentByPath: Record<string, string | Uint8Array>,
  forceZip64Format = false,
): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [path, content] of Object.entries(contentByPath)) {
    zipFile.addBuffer(Buffer.from(content), path, { compress: false });
  }
  zipFile.end({ forceZip64Format, comment: '' });
  return buffer(zipFile.outputStream);
}

export async function readZipFile(bytes: Uint8Array): Promise<Record<string, Buffer>> {
  const zipFile = await fromBufferPromise(Buffer.from(bytes));
  const contentByPath: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    contentByPath[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return contentByPath;
}
