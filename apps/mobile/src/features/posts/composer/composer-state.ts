import type { Coordinate } from '@streetglow/core/geometry';
import { atom } from 'jotai';
import { userServicesAtom, type UserServices } from '../../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, type StorageKey } from '../../../data/stored-values.ts';
import type { PickedPhoto } from '../../../platform/files.ts';
import { registerLocalPhoto } from '../../media/local-photos.ts';
import type { PostDraft } from '../post-draft.ts';

export type Composer = { draft: PostDraft; hasChanges: boolean; isAtCurrentLocation: boolean };

/** It has a value while the Composer is open, so a launch that finds one reopens it. */
const COMPOSER_KEY: StorageKey<Composer> = { name: 'postComposer' };

/** Holds one atom per sign-in, initialized from SQLite. */
const sessionComposerAtom = atom((get) => {
  const services = get(userServicesAtom);
  return atom(services && readStoredValue(services, COMPOSER_KEY));
});

export const composerAtom = atom((get) => get(get(sessionComposerAtom)));

export function getComposer({ store }: UserServices): Composer | null {
  return store.get(composerAtom);
}

export function setComposer(services: UserServices, composer: Composer | null): void {
  persistComposer(services, composer);
  services.store.set(services.store.get(sessionComposerAtom), composer);
}

export function hasPersistedComposer(services: UserServices): boolean {
  return readStoredValue(services, COMPOSER_KEY) !== null;
}

/** On a full disk the draft stays in memory, and Post reports the error. */
export function persistComposer(services: UserServices, composer: Composer | null): void {
  tryWriteStoredValue(services, COMPOSER_KEY, composer);
}

export function updateDraft(services: UserServices, changes: Partial<PostDraft>): void {
  const composer = getComposer(services);
  if (composer) setComposer(services, { ...composer, draft: { ...composer.draft, ...changes }, hasChanges: true });
}

/** A confirmation applies to one position, so a move withdraws it. */
export function moveDraft(
  services: UserServices,
  { lat, lon }: Coordinate,
  { isAtCurrentLocation = false } = {},
): void {
  const draft = getComposer(services)?.draft;
  if (!draft || (draft.lat === lat && draft.lon === lon)) return;
  setComposer(services, {
    draft: { ...draft, lat, lon, locationState: 'visible' },
    hasChanges: true,
    isAtCurrentLocation,
  });
}

/** Moves the photo out of temporary storage, which the system may clear before the post is uploaded. */
export async function attachDraftPhoto(services: UserServices, photo: PickedPhoto): Promise<void> {
  const { fileStore, createUuid } = services.platform;
  const photoFileName = `photo-${createUuid()}.jpg`;
  await fileStore.persistFile(photo.uri, photoFileName);
  registerLocalPhoto(services, photoFileName);
  updateDraft(services, { photoFileName, photoKey: null });
}
