import { DAY_MS } from '@streetglow/core/clock';
import type { Job } from '../../infrastructure/jobs.ts';
import { deleteMediaFiles } from './media-files.ts';

const UNATTACHED_MEDIA_LIFETIME_MS = DAY_MS;

/** A trigger on `media` enqueues it, by name, for each deleted row. */
export const deleteMediaFilesJob: Job<{ key: string }> = {
  name: 'deleteMediaFiles',
  run: ({ settings }, { key }) => deleteMediaFiles(settings, key),
};

export const expireMediaJob: Job = {
  name: 'expireMedia',
  cronSchedule: '43 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('media')
      .where('isAttached', '=', false)
      .where('createdAt', '<', new Date(clock.getTimeMs() - UNATTACHED_MEDIA_LIFETIME_MS))
      .execute();
  },
};
