import { createApiClient } from '@streetglow/api/client';
import { createStore } from 'jotai';
import { accountEditHandler } from './data/account.ts';
import { sendWithTimeout } from './data/http.ts';
import { migrateLocalDatabase } from './data/migrations.ts';
import type { PlaceSearch } from './data/place-search.ts';
import { createQueryClient } from './data/query-client.ts';
import type { Services } from './data/services.ts';
import { restoreSession } from './data/session.ts';
import { createUploadQueue } from './data/upload-queue.ts';
import type { UploadHandler } from './data/uploads.ts';
import { activityUploadHandler } from './features/activities/activity-sync.ts';
import { messageUploadHandler } from './features/messages/message-outbox.ts';
import { liveShareEndHandler } from './features/live/live-share.ts';
import { createServerPlaceSearch } from './features/places/server-place-search.ts';
import { postUploadHandler } from './features/posts/post-uploads.ts';
import type { Platform } from './platform/platform.ts';

type ServicesOptions = { platform: Platform; apiUrl: string; placeSearch?: PlaceSearch };

const UPLOAD_HANDLERS: UploadHandler[] = [
  accountEditHandler,
  liveShareEndHandler,
  activityUploadHandler,
  messageUploadHandler,
  postUploadHandler,
];

/** Opens the local data and restores the session. It is synchronous and uses no network. */
export function createServices({ platform, apiUrl, placeSearch }: ServicesOptions): Services {
  migrateLocalDatabase(platform.database);
  const store = createStore();
  const services: Services = {
    platform,
    apiUrl,
    store,
    publicApi: createApiClient(apiUrl, (url, init) => sendWithTimeout(platform.connectivity, url, init)),
    placeSearch: placeSearch ?? createServerPlaceSearch(store),
    queryClient: createQueryClient(),
    uploadQueue: createUploadQueue(store, UPLOAD_HANDLERS),
  };
  restoreSession(services);
  return services;
}
