import { useCallback } from 'react';
import { notifyLocalChange, useLocalData } from './local-data.ts';
import type { UserServices } from './services.ts';

/** Sends one kind of item. `sendItem` must be idempotent, because it is repeated whenever a response is lost. */
export type UploadHandler<Payload = unknown> = {
  kind: string;
  sendItem(services: UserServices, payload: Payload): Promise<void>;
};

/** An item that the server has not confirmed. `errorCode` is set when its state is `failed`. */
export type Upload<Payload> = {
  itemId: string;
  payload: Payload;
  state: 'queued' | 'uploading' | 'failed';
  errorCode: string | null;
};

type NewUpload<Payload> = {
  itemId: string;
  payload: Payload;
  /** Items with the same key are sent strictly in the order of enqueueing. */
  orderingKey?: string;
};

/** Stores an item for upload, replacing a pending one with the same `itemId`. It may be called in a transaction. */
export function enqueueUpload<Payload>(
  services: UserServices,
  { kind }: UploadHandler<Payload>,
  { itemId, payload, orderingKey }: NewUpload<Payload>,
): void {
  services.platform.database.runStatement(
    `insert into uploads (user_id, kind, item_id, payload_json, ordering_key) values (?, ?, ?, ?, ?)
     on conflict do update set payload_json = excluded.payload_json, revision = revision + 1,
       attempt_count = 0, next_attempt_at = 0, error_code = null`,
    [services.userId, kind, itemId, JSON.stringify(payload), orderingKey ?? null],
  );
  notifyUploadQueue(services);
}

export function retryUpload(services: UserServices, { kind }: UploadHandler, itemId: string): void {
  services.platform.database.runStatement(
    `update uploads set attempt_count = 0, next_attempt_at = 0, error_code = null
     where user_id = ? and kind = ? and item_id = ?`,
    [services.userId, kind, itemId],
  );
  notifyUploadQueue(services);
}

/** The server may already have received the item. */
export function cancelUpload(services: UserServices, { kind }: UploadHandler, itemId: string): void {
  services.platform.database.runStatement('delete from uploads where user_id = ? and kind = ? and item_id = ?', [
    services.userId,
    kind,
    itemId,
  ]);
  notifyUploadQueue(services);
}

/** Returns the unconfirmed items of one kind, oldest first. */
export function listUploads<Payload>(services: UserServices, { kind }: UploadHandler<Payload>): Upload<Payload>[] {
  const rows = services.platform.database.getRows<{
    id: number;
    itemId: string;
    json: string;
    errorCode: string | null;
  }>(
    `select id, item_id as itemId, payload_json as json, error_code as errorCode from uploads
     where user_id = ? and kind = ? order by id`,
    [services.userId, kind],
  );
  return rows.map(({ id, itemId, json, errorCode }) => {
    const pendingState = services.uploadQueue.isUploading(id) ? 'uploading' : 'queued';
    return { itemId, payload: JSON.parse(json), state: errorCode ? 'failed' : pendingState, errorCode };
  });
}

export function useUploads<Payload>(handler: UploadHandler<Payload>): Upload<Payload>[] {
  const readUploads = useCallback((services: UserServices) => listUploads(services, handler), [handler]);
  return useLocalData('uploads', readUploads);
}

/** Counts the unconfirmed items of every kind. */
export function countUploads({ platform, userId }: UserServices): number {
  return platform.database.getRows('select id from uploads where user_id = ?', [userId]).length;
}

function notifyUploadQueue(services: UserServices): void {
  notifyLocalChange(services, 'uploads');
  void services.uploadQueue.processDueUploads();
}
