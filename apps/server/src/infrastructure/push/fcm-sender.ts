import { type } from '@streetglow/api/schema';
import { SECOND_MS } from '@streetglow/core/clock';
import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { ConfigurationError } from '../command.ts';
import { parsePrivateKey } from '../private-key.ts';
import type { PushMessage, PushSender } from './push-sender.ts';

/** `serviceAccountJson` is the text of a Firebase service account's key file. */
export type FcmSettings = { serviceAccountJson: string };

type FcmDependencies = { sendRequest: typeof fetch; timeoutMs: number; logger: Logger };

const INVALID_ACCOUNT_MESSAGE =
  'The FCM service account must be a JSON key file with project_id, client_email and an RSA private_key.';

/** The statuses of an invalid token, a token of another Firebase project, and an unknown project. */
const REJECTION_STATUSES = new Set([400, 403, 404]);

const serviceAccountSchema = type('string.json.parse').to({
  project_id: 'string',
  client_email: 'string',
  private_key: 'string',
});

const errorResponseSchema = type({
  error: { status: 'string', 'details?': type({ 'errorCode?': 'string' }).array() },
});

export function createFcmSender(
  { serviceAccountJson }: FcmSettings,
  { sendRequest, timeoutMs, logger }: FcmDependencies,
): PushSender {
  const account = serviceAccountSchema(serviceAccountJson);
  // The validation error is omitted, because it can quote the key.
  if (account instanceof type.errors) throw new ConfigurationError(INVALID_ACCOUNT_MESSAGE);
  parsePrivateKey(account.private_key, 'RSA', INVALID_ACCOUNT_MESSAGE);

  // Unlike `GoogleAuth`, this client never looks for credentials in the environment or at a metadata server.
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { fetchImplementation: sendRequest, timeout: timeoutMs },
  });

  return {
    async sendPush({ token }, message) {
      const { status, data } = await client.request<unknown>({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
        data: { message: buildFcmMessage(token, message) },
        validateStatus: () => true,
      });
      if (status === 200) return 'sent';

      const reason = findErrorCode(data);
      if (reason === 'UNREGISTERED') return 'unregistered';
      if (!REJECTION_STATUSES.has(status)) throw new Error(`FCM request failed with status ${status}`);
      logger.warn({ status, reason }, 'FCM rejected a push');
      return 'rejected';
    },
    async close() {},
  };
}

/** A data message with the keys from which expo-notifications builds the notification. */
function buildFcmMessage(token: string, { title, body, routingData, collapseKey, lifetimeMs }: PushMessage): object {
  return {
    token,
    data: { title, message: body, body: JSON.stringify(routingData), channelId: 'default', tag: collapseKey },
    // Doze delays a message of normal priority.
    android: { priority: 'HIGH', ttl: `${lifetimeMs / SECOND_MS}s` },
  };
}

function findErrorCode(responseBody: unknown): string | null {
  if (!errorResponseSchema.allows(responseBody)) return null;
  const { status, details = [] } = responseBody.error;
  return details.find(({ errorCode }) => errorCode)?.errorCode ?? status;
}
