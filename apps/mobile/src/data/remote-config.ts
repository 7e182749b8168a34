import { DEFAULT_REMOTE_CONFIG, type RemoteConfig } from '@streetglow/api/contracts/system';
import type { UserServices } from './services.ts';
import { readStoredValue, useStoredValue, writeStoredValue, type StorageKey } from './stored-values.ts';

const REMOTE_CONFIG_KEY: StorageKey<RemoteConfig> = { name: 'remoteConfig' };

export function getRemoteConfig(services: UserServices): RemoteConfig {
  return readStoredValue(services, REMOTE_CONFIG_KEY) ?? DEFAULT_REMOTE_CONFIG;
}

export function useRemoteConfig(): RemoteConfig {
  return useStoredValue(REMOTE_CONFIG_KEY) ?? DEFAULT_REMOTE_CONFIG;
}

export async function downloadRemoteConfig(services: UserServices): Promise<void> {
  writeStoredValue(services, REMOTE_CONFIG_KEY, await services.publicApi.system.getConfig());
}
