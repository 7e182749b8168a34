import { atom } from 'jotai';
import { logBackgroundError } from '../../data/errors.ts';
import { userServicesAtom, type UserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, writeStoredValue, type StorageKey } from '../../data/stored-values.ts';
import { enqueueUpload, type UploadHandler } from '../../data/uploads.ts';

type StoredLiveShare = { shareId: string; activityId: string };

/** The period from switching live share on until switching it off. */
export type LiveShare = StoredLiveShare & {
  lastAttemptAt: number | null;
  /** The number of consecutive failed updates. */
  failureCount: number;
  /** What the server last received. */
  lastDelivery: 'position' | 'heartbeat' | null;
};

const LIVE_SHARE_KEY: StorageKey<StoredLiveShare> = { name: 'liveShare' };

const INITIAL_PROGRESS = { lastAttemptAt: null, failureCount: 0, lastDelivery: null };

export const liveShareEndHandler: UploadHandler<{ shareId: string }> = {
  kind: 'liveShareEnd',
  async sendItem({ api }, { shareId }) {
    await api.live.endShare({ shareId });
  },
};

/** Holds one atom per sign-in, initialized from SQLite on first use, so a headless launch continues the share. */
const sessionLiveShareAtom = atom((get) => {
  const services = get(userServicesAtom);
  const storedShare = services && readStoredValue(services, LIVE_SHARE_KEY);
  return atom<LiveShare | null>(storedShare && { ...storedShare, ...INITIAL_PROGRESS });
});

/** Null while live share is off. */
export const liveShareAtom = atom((get) => get(get(sessionLiveShareAtom)));

/** The switch before Start. It applies to the next recording only. */
export const isLiveShareRequestedAtom = atom(false);

export function getLiveShare({ store }: UserServices): LiveShare | null {
  return store.get(liveShareAtom);
}

export function beginLiveShare(services: UserServices, activityId: string): void {
  if (getLiveShare(services)) return;
  const storedShare = { shareId: services.platform.createUuid(), activityId };
  setLiveShare(services, { ...storedShare, ...INITIAL_PROGRESS });
  // On a full disk, the share lasts as long as the process.
  tryWriteStoredValue(services, LIVE_SHARE_KEY, storedShare);
}

/** Does nothing once the share with `shareId` has ended. */
export function updateLiveShare(services: UserServices, shareId: string, changes: Partial<LiveShare>): void {
  const share = getLiveShare(services);
  if (share?.shareId === shareId) setLiveShare(services, { ...share, ...changes });
}

/** Stops the updates, and sends the stop request at once. The upload queue repeats it until the server confirms it. */
export function endLiveShare(services: UserServices): void {
  const shareId = getLiveShare(services)?.shareId;
  if (!shareId) return;
  setLiveShare(services, null);
  try {
    services.platform.database.runTransaction(() => {
      writeStoredValue(services, LIVE_SHARE_KEY, null);
      enqueueUpload(services, liveShareEndHandler, { itemId: shareId, payload: { shareId } });
    });
  } catch (error) {
    // A full disk must not keep the position visible.
    logBackgroundError(error);
    liveShareEndHandler.sendItem(services, { shareId }).catch(logBackgroundError);
  }
}

function setLiveShare({ store }: UserServices, share: LiveShare | null): void {
  store.set(store.get(sessionLiveShareAtom), share);
}
