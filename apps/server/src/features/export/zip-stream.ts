import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** `generateContent` is called only after the previous entry ends, and is read no faster than the client downloads. */
export type ZipEntry = {
  path: string;
  isCompressible?: boolean;
  generateContent(): Iterable<string> | AsyncIterable<string | Buffer>;
};

/** An error destroys the stream before the central directory is written, so no ZIP reader accepts the partial output. */
export function createZipStream(entries: ZipEntry[], modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  let currentContent: Readable | undefined;

  // yazl forwards neither the errors of its inputs nor the destruction of its output.
  zipFile.on('error', (error: Error) => output.destroy(error));
  output.on('close', () => currentContent?.destroy());
  for (const entry of entries) {
    zipFile.addReadStreamLazy(entry.path, { mtime: modifiedAt, compress: entry.isCompressible ?? true }, (callback) => {
      if (output.destroyed) return;
      currentContent = Readable.from(entry.generateContent(), { objectMode: false });
      currentContent.on('error', (error) => output.destroy(error));
      callback(null, currentContent);
    });
  }
  zipFile.end();
  return output;
}
