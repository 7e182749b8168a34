import { ORPCError } from '@orpc/server';
import { MAX_FILE_NAME_CHARACTERS, MAX_IMPORT_UPLOAD_BYTES } from '@streetglow/api/contracts/imports';
import { createTextSchema, idSchema, type } from '@streetglow/api/schema';
import { HOUR_MS } from '@streetglow/core/clock';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest } from '../../infrastructure/authentication.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { requireValidInput } from '../../infrastructure/input-validation.ts';
import { receiveUpload } from './import-uploads.ts';
import { timeZoneSchema } from './time-zones.ts';

type UploadRoute = { Params: { importId: string }; Querystring: Record<string, unknown> };

/** Allows for the largest upload at 2 Mbit/s. */
const UPLOAD_OPTIONS = { config: { bodyTimeoutMs: 12 * HOUR_MS } };
const CLIENT_DISCONNECT_CODES = new Set<unknown>(['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE']);

const uploadSchema = type({
  importId: idSchema,
  fileName: createTextSchema(MAX_FILE_NAME_CHARACTERS),
  timeZone: timeZoneSchema,
  contentLength: 'string.integer.parse',
});

/** Serves the route whose body is a file. The plugin confines its body parser to that route. */
export async function registerImportRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(async (uploadApp) => registerUploadRoute(uploadApp, context));
}

function registerUploadRoute(app: FastifyInstance, context: ServerContext): void {
  // This parser leaves the body unread, so that the handler can stream it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.post<UploadRoute>('/imports/:importId/files', UPLOAD_OPTIONS, async (request, reply) => {
    const { userId } = await authenticateRequest(context, request);
    const contentLength = request.headers['content-length'];
    const upload = requireValidInput(uploadSchema({ ...request.query, ...request.params, contentLength }));

    // Node ends the body after Content-Length bytes, so checking the header bounds the file.
    const sizeBytes = upload.contentLength;
    if (sizeBytes > MAX_IMPORT_UPLOAD_BYTES) {
      reply.header('connection', 'close');
      const message = `Content-Length must be at most ${MAX_IMPORT_UPLOAD_BYTES}, received ${sizeBytes}`;
      throw new ORPCError('PAYLOAD_TOO_LARGE', { message });
    }

    try {
      await receiveUpload(context, userId, { ...upload, sizeBytes }, request.raw);
    } catch (error) {
      if (!isClientDisconnect(error)) throw error;
      throw new ORPCError('BAD_REQUEST', { message: `body ended before ${sizeBytes} bytes` });
    }
    return reply.status(202).send({});
  });
}

function isClientDisconnect(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CLIENT_DISCONNECT_CODES.has(error.code);
}
