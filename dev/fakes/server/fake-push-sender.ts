import type { PushMessage, PushSender, PushTarget } from '@streetglow/server/infrastructure/push/push-sender';

export type FakePushSender = PushSender & { sentPushes: { target: PushTarget; message: PushMessage }[] };

export function createFakePushSender(): FakePushSender {
  const sentPushes: FakePushSender['sentPushes'] = [];
  return {
    sentPushes,
    async sendPush(target, message) {
      sentPushes.push({ target, message });
      return 'sent';
    },
    async close() {},
  };
}
