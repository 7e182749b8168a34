import { getCurrentDate } from '../../infrastructure/context.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { TOKEN_LIFETIMES_MS } from '../../infrastructure/tokens.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  cronSchedule: '7 * * * *',
  async run(context) {
    const oldestValidRefresh = new Date(context.clock.getTimeMs() - TOKEN_LIFETIMES_MS.refresh);
    await context.database.deleteFrom('sessions').where('refreshedAt', '<', oldestValidRefresh).execute();
    await context.database.deleteFrom('signInCodes').where('expiresAt', '<', getCurrentDate(context)).execute();
  },
};
