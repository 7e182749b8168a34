import type { ApiClient } from '@streetglow/api/client';
import type { QueryClient } from '@tanstack/react-query';
import { atom, useAtomValue, type createStore } from 'jotai';
import { createContext, use } from 'react';
import type { Platform } from '../platform/platform.ts';
import type { PlaceSearch } from './place-search.ts';
import type { RealtimeClient } from './realtime-client.ts';
import type { TokenManager } from './token-manager.ts';
import type { UploadQueue } from './upload-queue.ts';

/** Created once outside React, because background tasks run without any screen. */
export type Services = {
  platform: Platform;
  apiUrl: string;
  /** Sends no session token. */
  publicApi: ApiClient;
  placeSearch: PlaceSearch;
  queryClient: QueryClient;
  store: ReturnType<typeof createStore>;
  uploadQueue: UploadQueue;
};

/** The services of one sign-in. After sign-out its requests fail, so they can never reach another account. */
export type UserServices = Services & {
  userId: string;
  api: ApiClient;
  tokenManager: TokenManager;
  realtime: RealtimeClient;
};

export const ServicesContext = createContext<Services | null>(null);

/** Null while signed out. */
export const userServicesAtom = atom<UserServices | null>(null);

/** False once the user of these services has signed out. */
export function isSignedIn({ store, userId }: UserServices): boolean {
  return store.get(userServicesAtom)?.userId === userId;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = useAtomValue(userServicesAtom);
  if (!userServices) throw new Error('useUserServices was called while signed out');
  return userServices;
}
