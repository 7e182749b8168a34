import { useCallback, useMemo } from 'react';
import { logBackgroundError } from './errors.ts';
import { notifyLocalChange, useLocalData } from './local-data.ts';
import type { UserServices } from './services.ts';

/** Names one JSON value per user, such as a draft or a cached response. `valueType` only carries the type. */
export type StorageKey<Value> = { name: string; valueType?: Value };

export function readStoredValue<Value>(services: UserServices, key: StorageKey<Value>): Value | null {
  return JSON.parse(readJson(services, key.name));
}

/** A null `value` deletes the entry. */
export function writeStoredValue<Value>(services: UserServices, key: StorageKey<Value>, value: Value | null): void {
  const { platform, userId } = services;
  if (value === null) {
    platform.database.runStatement('delete from stored_values where user_id = ? and key = ?', [userId, key.name]);
  } else {
    platform.database.runStatement('replace into stored_values (user_id, key, value_json) values (?, ?, ?)', [
      userId,
      key.name,
      JSON.stringify(value),
    ]);
  }
  notifyLocalChange(services, 'storedValues');
}

/** For a value that only the next launch needs, so that a full disk does not interrupt the screen. */
export function tryWriteStoredValue<Value>(services: UserServices, key: StorageKey<Value>, value: Value | null): void {
  try {
    writeStoredValue(services, key, value);
  } catch (error) {
    logBackgroundError(error);
  }
}

export function useStoredValue<Value>({ name }: StorageKey<Value>): Value | null {
  const readCurrentJson = useCallback((services: UserServices) => readJson(services, name), [name]);
  const json = useLocalData('storedValues', readCurrentJson);
  return useMemo(() => JSON.parse(json), [json]);
}

function readJson({ platform, userId }: UserServices, name: string): string {
  const row = platform.database.getFirstRow<{ json: string }>(
    'select value_json as json from stored_values where user_id = ? and key = ?',
    [userId, name],
  );
  return row?.json ?? 'null';
}
