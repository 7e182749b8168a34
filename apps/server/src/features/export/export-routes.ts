import { EXPORT_PATH, getExportFileName } from '@streetglow/api/contracts/export';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest } from '../../infrastructure/authentication.ts';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import { consumeRateLimit, releaseRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { listExportEntries } from './export-entries.ts';
import { createZipStream } from './zip-stream.ts';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxCount: 10, windowSeconds: 3600 };

/** Throws TOO_MANY_REQUESTS when a download would, without counting as one. */
export async function checkExportRateLimit(context: ServerContext, userId: string): Promise<void> {
  await consumeRateLimit(context, EXPORT_RATE_LIMIT, userId);
  await releaseRateLimit(context, EXPORT_RATE_LIMIT, userId);
}

/** Serves the route whose body is the archive. Fastify resets the connection when the stream fails. */
export function registerExportRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get(EXPORT_PATH, { exposeHeadRoute: false }, async (request, reply) => {
    const { userId } = await authenticateRequest(context, request);
    await consumeRateLimit(context, EXPORT_RATE_LIMIT, userId);

    const exportedAt = getCurrentDate(context);
    const archive = createZipStream(await listExportEntries(context, userId), exportedAt);
    archive.on('error', (error) => context.logger.error({ err: error }, 'export failed'));
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="${getExportFileName(exportedAt.getTime())}"`)
      .send(archive);
  });
}
