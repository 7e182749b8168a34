export type PushTarget = { token: string; provider: 'apns' | 'apns_sandbox' | 'fcm' };

/** `routingData` tells the app which screen a tap opens. */
export type PushMessage = { title: string; body: string; routingData: Record<string, string> };

/** `unregistered` means that the token is gone for good. Neither it nor `rejected` is worth a retry. */
export type PushResult = 'sent' | 'unregistered' | 'rejected';

export type PushSender = {
  /** Rejects when the push service is unavailable, so that the job is retried. */
  sendPush(target: PushTarget, message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
};
