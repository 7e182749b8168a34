import path from 'node:path';
import { expect, it } from 'vitest';
import { checkMediaDirectory } from './media-directory.ts';

it.each([
  ['a missing directory', path.join(import.meta.dirname, 'missing')],
  ['a file', import.meta.filename],
])('refuses %s', async (_description, mediaDirectory) => {
  await expect(checkMediaDirectory(mediaDirectory)).rejects.toThrow('MEDIA_DIRECTORY must be');
});
