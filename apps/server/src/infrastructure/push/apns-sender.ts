import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { SECOND_MS, type Clock } from '@streetglow/core/clock';
import type { Logger } from 'pino';
import { parsePrivateKey } from '../private-key.ts';
import type { PushSender } from './push-sender.ts';

/** `privateKey` is the PEM text of the .p8 file. */
export type ApnsSettings = { privateKey: string; keyId: string; teamId: string; bundleId: string };

export type ApnsEndpoint = { address: string } & Pick<ProviderOptions, 'port' | 'ca'>;

type ApnsDependencies = { endpoint: ApnsEndpoint; timeoutMs: number; clock: Clock; logger: Logger };

export function createApnsSender(
  { privateKey, keyId, teamId, bundleId }: ApnsSettings,
  { endpoint, timeoutMs, clock, logger }: ApnsDependencies,
): PushSender {
  parsePrivateKey(privateKey, 'P-256', 'The APNs key must be the PEM text of the .p8 file that Apple issued.');
  const provider = new apn.Provider({
    ...endpoint,
    token: { key: privateKey, keyId, teamId },
    requestTimeout: timeoutMs,
    // node-apn would retry without a delay. The job retries with backoff.
    connectionRetryLimit: 0,
  });

  return {
    async sendPush({ token }, { title, body, routingData, collapseKey, lifetimeMs }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor((clock.getTimeMs() + lifetimeMs) / SECOND_MS),
        collapseId: collapseKey,
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads a notification's data from a top-level `body` object.
        payload: { body: routingData },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === 410) return 'unregistered';

      const { status, response, error } = failure;
      if (isTemporaryFailure(failure)) {
        throw new Error(`APNs request failed: ${response?.reason ?? error?.message}`, { cause: error });
      }
      logger.warn({ status, reason: response?.reason }, 'APNs rejected a push');
      return 'rejected';
    },
    async close() {
      await provider.shutdown();
    },
  };
}

/** node-apn sets `error` for a connection failure, a timeout, and an expired provider token that it has renewed. */
function isTemporaryFailure({ error, status = 500, response }: ResponseFailure): boolean {
  return error !== undefined || status === 429 || status >= 500 || response?.reason === 'IdleTimeout';
}
