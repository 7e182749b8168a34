import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useUserServices, type Services, type UserServices } from './services.ts';

const revisionAtoms = { account: atom(0), activities: atom(0), storedValues: atom(0), uploads: atom(0) };

export type LocalDataKind = keyof typeof revisionAtoms;

/** Called after each write to SQLite that a screen may be showing. */
export function notifyLocalChange({ store }: Services, kind: LocalDataKind): void {
  store.set(revisionAtoms[kind], (revision) => revision + 1);
}

export function subscribeToLocalChanges({ store }: Services, kind: LocalDataKind, listener: () => void): () => void {
  return store.sub(revisionAtoms[kind], listener);
}

/** Reads from SQLite, and again after each change of `kind`. `readData` must be a stable function. */
export function useLocalData<Data>(kind: LocalDataKind, readData: (services: UserServices) => Data): Data {
  const services = useUserServices();
  const revision = useAtomValue(revisionAtoms[kind]);
  // oxlint-disable-next-line react/exhaustive-deps -- `revision` invalidates the result.
  return useMemo(() => readData(services), [services, readData, revision]);
}
