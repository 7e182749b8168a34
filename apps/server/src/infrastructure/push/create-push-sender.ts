import { SECOND_MS, systemClock } from '@streetglow/core/clock';
import type { Logger } from 'pino';
import { createApnsSender, type ApnsEndpoint, type ApnsSettings } from './apns-sender.ts';
import { createFcmSender, type FcmSettings } from './fcm-sender.ts';
import type { PushSender, PushTarget } from './push-sender.ts';

/** Null means that the provider is not configured. */
type PushSettings = { apns: ApnsSettings | null; fcm: FcmSettings | null };

type PushTransport = { apnsEndpoint: ApnsEndpoint; apnsSandboxEndpoint: ApnsEndpoint; sendGoogleRequest: typeof fetch };

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

const PRODUCTION_TRANSPORT: PushTransport = {
  apnsEndpoint: { address: 'api.push.apple.com' },
  apnsSandboxEndpoint: { address: 'api.sandbox.push.apple.com' },
  sendGoogleRequest: fetch,
};

/** Creates a sender that passes each push to the service that issued its token. */
export function createPushSender(
  { apns, fcm }: PushSettings,
  logger: Logger,
  transport: PushTransport = PRODUCTION_TRANSPORT,
): PushSender {
  const dependencies = { timeoutMs: REQUEST_TIMEOUT_MS, clock: systemClock, logger };
  const sendersByProvider: Record<PushTarget['provider'], PushSender | null> = {
    apns: apns && createApnsSender(apns, { ...dependencies, endpoint: transport.apnsEndpoint }),
    apns_sandbox: apns && createApnsSender(apns, { ...dependencies, endpoint: transport.apnsSandboxEndpoint }),
    fcm: fcm && createFcmSender(fcm, { ...dependencies, sendRequest: transport.sendGoogleRequest }),
  };

  return {
    async sendPush(target, message) {
      const sender = sendersByProvider[target.provider];
      if (sender) return sender.sendPush(target, message);
      logger.warn({ provider: target.provider }, 'push dropped, because its provider is not configured');
      return 'rejected';
    },
    async close() {
      for (const sender of Object.values(sendersByProvider)) await sender?.close();
    },
  };
}
