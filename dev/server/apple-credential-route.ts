import type { FastifyInstance } from 'fastify';
import type { FakeAppleServer } from '../fakes/server/fake-apple-server.ts';

const bodySchema = {
  type: 'object',
  required: ['appleUserId', 'nonce'],
  properties: { appleUserId: { type: 'string', pattern: '^[\\w.-]{1,64}$' }, nonce: { type: 'string' } },
};

/** Answers the preview's Apple sheet, as a user who chose Hide My Email. */
export function registerAppleCredentialRoute(app: FastifyInstance, appleServer: FakeAppleServer): void {
  app.post<{ Body: { appleUserId: string; nonce: string } }>(
    '/_preview/apple-credential',
    { schema: { body: bodySchema } },
    ({ body: { appleUserId, nonce } }) =>
      appleServer.authorizeUser({
        subject: appleUserId,
        nonce,
        fullName: 'Alex Rivera',
        claims: { email: `${appleUserId}@privaterelay.example`, email_verified: true, is_private_email: true },
      }),
  );
}
