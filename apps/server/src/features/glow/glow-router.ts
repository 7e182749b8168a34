import { gunzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { glowQuerySchema, snapToGlowArea } from '@streetglow/api/contracts/glow';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest } from '../../infrastructure/authentication.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { requireValidInput } from '../../infrastructure/input-validation.ts';
import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { createGlowResponseCache, loadGlowArea } from './glow-responses.ts';
import { findNearestSegment } from './nearest-segment.ts';

const procedures = authenticatedProcedures.glow;

export const glowRouter = {
  list: procedures.list.handler(({ context, input }) =>
    loadGlowArea(context.database, input.type || 'all', snapToGlowArea(input.bbox)),
  ),
  findNearestSegment: procedures.findNearestSegment.handler(async ({ context, input }) => ({
    segment: await findNearestSegment(context.database, input.type || 'all', input, input.radiusMeters),
  })),
};

/** Serves `glowRouter.list` over HTTP. A procedure cannot return bytes that are already serialized and compressed. */
export function registerGlowRoutes(app: FastifyInstance, context: ServerContext): void {
  const responseCache = createGlowResponseCache(context);

  app.get('/glow', async (request, reply) => {
    await authenticateRequest(context, request);
    const query = requireValidInput(glowQuerySchema(request.query));

    const gzippedBody = await responseCache.getGzippedBody(query.type || 'all', snapToGlowArea(query.bbox));
    reply.type('application/json').header('vary', 'accept-encoding');
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return gunzipSync(gzippedBody);
    reply.header('content-encoding', 'gzip');
    return gzippedBody;
  });
}
