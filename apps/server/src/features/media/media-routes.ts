import { MAX_PHOTO_BYTES, MEDIA_PATH, mediaDownloadSchema } from '@streetglow/api/contracts/media';
import { MINUTE_MS } from '@streetglow/core/clock';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest } from '../../infrastructure/authentication.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { requireValidInput } from '../../infrastructure/input-validation.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { readPhoto, storePhoto } from './media.ts';

type DownloadRoute = { Params: { key: string }; Querystring: { size?: string } };

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'photo uploads', maxCount: 100, windowSeconds: 3600 };
/** The timeout exceeds the app's own of three minutes. */
const UPLOAD_OPTIONS = { bodyLimit: MAX_PHOTO_BYTES, config: { bodyTimeoutMs: 4 * MINUTE_MS } };

/** Serves the two routes whose bodies are bytes. */
export async function registerMediaRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  app.get<DownloadRoute>(`${MEDIA_PATH}/:key`, async (request, reply) => {
    const { userId } = await authenticateRequest(context, request);
    const download = requireValidInput(mediaDownloadSchema({ ...request.query, key: request.params.key }));

    const jpeg = await readPhoto(context, userId, download);
    return reply.type('image/jpeg').send(jpeg);
  });

  // The plugin confines its body parser to the upload route.
  await app.register(async (uploadApp) => registerUploadRoute(uploadApp, context));
}

function registerUploadRoute(app: FastifyInstance, context: ServerContext): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  // The hook runs before the body is read, so a refused client cannot make the server buffer one.
  app.decorateRequest('uploaderId', '');
  app.addHook('onRequest', async (request) => {
    const { userId } = await authenticateRequest(context, request);
    await consumeRateLimit(context, UPLOAD_RATE_LIMIT, userId);
    request.setDecorator('uploaderId', userId);
  });

  app.post<{ Body: Buffer | undefined }>(MEDIA_PATH, UPLOAD_OPTIONS, async (request) => ({
    key: await storePhoto(context, request.getDecorator('uploaderId'), request.body ?? Buffer.alloc(0)),
  }));
}
