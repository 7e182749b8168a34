export type PushTarget = { token: string; provider: 'apns' | 'apns_sandbox' | 'fcm' };

export type PushMessage = {
  title: string;
  body: string;
  /** Tells the app which screen a tap opens. */
  routingData: Record<string, string>;
  /** A push replaces a displayed one with the same key. APNs accepts at most 64 bytes. */
  collapseKey: string;
  /** How long the service holds the push for a phone that is offline. */
  lifetimeMs: number;
};

/** `unregistered` means that the token is gone for good. Neither it nor `rejected` is worth a retry. */
type PushResult = 'sent' | 'unregistered' | 'rejected';

export type PushSender = {
  /** Rejects when the push service is unavailable, so that the job is retried. */
  sendPush(target: PushTarget, message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
};
