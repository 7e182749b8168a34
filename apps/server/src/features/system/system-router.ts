import { ORPCError } from '@orpc/server';
import { sql } from 'kysely';
import { publicProcedures } from '../../infrastructure/procedures.ts';

const procedures = publicProcedures.system;

export const systemRouter = {
  getHealth: procedures.getHealth.handler(async ({ context }) => {
    try {
      await sql`select 1`.execute(context.database);
    } catch (error) {
      throw new ORPCError('SERVICE_UNAVAILABLE', { message: 'database is unreachable', cause: error });
    }
    return { status: 'ok' };
  }),

  getConfig: procedures.getConfig.handler(({ context: { settings } }) => ({
    glow_min_users: settings.glowMinUsers,
    live_share_enabled: settings.isLiveShareEnabled,
  })),
};
