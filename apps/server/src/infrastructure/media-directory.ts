import { mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from './command.ts';

/** Does not create the directory, because a missing one usually means that its volume is not mounted. */
export async function checkMediaDirectory(mediaDirectory: string): Promise<void> {
  const probeDirectory = await mkdtemp(path.join(mediaDirectory, '.probe-')).catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `MEDIA_DIRECTORY must be an existing, writable directory, received ${mediaDirectory} (${error.code}).`,
    );
  });
  await rmdir(probeDirectory);
}
