import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it, vi } from 'vitest';
import { createZipStream, type ZipEntry } from './zip-stream.ts';

const MODIFIED_AT = new Date('2027-01-09T07:00:00Z');
const CHUNK_BYTES = 10_000;

/** Reads 1 MB of an archive whose first entry never ends, then aborts. */
async function abortEndlessDownload(
  laterEntries: ZipEntry[] = [],
): Promise<{ generatedBytes: number; isClosed: boolean }> {
  const source = { generatedBytes: 0, isClosed: false };
  async function* generateContent(): AsyncGenerator<Buffer> {
    try {
      for (;;) {
        source.generatedBytes += CHUNK_BYTES;
        yield randomBytes(CHUNK_BYTES);
      }
    } finally {
      source.isClosed = true;
    }
  }

  let receivedBytes = 0;
  for await (const chunk of createZipStream([{ path: 'endless', generateContent }, ...laterEntries], MODIFIED_AT)) {
    receivedBytes += chunk.length;
    if (receivedBytes >= 1_000_000) break;
  }
  return source;
}

it('generates little more than the client has read', async () => {
  expect((await abortEndlessDownload()).generatedBytes).toBeLessThan(3_000_000);
});

it('closes the current entry when the client aborts', async () => {
  const source = await abortEndlessDownload();

  await expect.poll(() => source.isClosed).toBe(true);
});

it('starts no entry before the previous one ends', async () => {
  const generateContent = vi.fn(() => ['text']);

  await abortEndlessDownload([{ path: 'later', generateContent }]);

  expect(generateContent).not.toHaveBeenCalled();
});

it('fails when an entry fails midway', async () => {
  async function* generateContent(): AsyncGenerator<string> {
    yield 'first page';
    throw new Error('connection lost');
  }

  await expect(buffer(createZipStream([{ path: 'a', generateContent }], MODIFIED_AT))).rejects.toThrow(
    'connection lost',
  );
});
