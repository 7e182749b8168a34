import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { UserServices } from '../../data/services.ts';
import { enqueueUpload, type Upload, type UploadHandler } from '../../data/uploads.ts';
import { refreshThreads } from './conversation-queries.ts';
import { storeMessage } from './message-queries.ts';

/** It holds the recipient's name, so that the inbox can list a conversation that the server does not know yet. */
type OutgoingMessage = { id: string; recipient: UserSummary; body: string; writtenAt: number };

export type PendingMessage = Upload<OutgoingMessage>;

export const messageUploadHandler: UploadHandler<OutgoingMessage> = {
  kind: 'message',
  async sendItem(services, { id, recipient, body }) {
    const message = await services.api.messages.sendMessage({ id, recipientId: recipient.id, body });
    await storeMessage(services, recipient.id, message);
    void refreshThreads(services);
  },
};

/** Throws on a full disk. */
export function enqueueMessage(services: UserServices, recipient: UserSummary, body: string): void {
  const { createUuid, clock } = services.platform;
  const { id, handle, displayName, avatarKey } = recipient;
  const payload = {
    id: createUuid(),
    recipient: { id, handle, displayName, avatarKey },
    body,
    writtenAt: clock.getTimeMs(),
  };
  enqueueUpload(services, messageUploadHandler, { itemId: payload.id, payload, orderingKey: recipient.id });
}
