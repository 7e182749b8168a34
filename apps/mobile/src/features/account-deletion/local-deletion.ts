import { logBackgroundError } from '../../data/errors.ts';
import { isSignedIn, type UserServices } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { deleteTokens, isAccountDeletedAtom } from '../../data/token-manager.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { deleteLocalPhotos } from '../media/local-photos.ts';

/** Covers a deletion whose response was lost, and one made on another phone or on the web. */
export function watchAccountDeletion(services: UserServices): Unsubscribe {
  return services.store.sub(isAccountDeletedAtom, () => {
    if (services.store.get(isAccountDeletedAtom)) deleteLocalAccount(services).catch(logBackgroundError);
  });
}

/**
 * Deletes the phone's copy and signs out, which stops a recording and clears cached images and temporary files.
 * The tokens outlive the rows: after an interruption, they let the next launch detect the deletion again.
 */
export async function deleteLocalAccount(services: UserServices): Promise<void> {
  const { platform, store, userId } = services;
  await deleteLocalPhotos(services);
  // The response and the closed socket can both report the same deletion.
  if (!isSignedIn(services)) return;

  platform.database.runStatement('delete from accounts where user_id = ?', [userId]);
  endSession(services);
  store.set(isAccountDeletedAtom, true);
  await deleteTokens(platform);
  // Deleted rows would otherwise stay readable in the write-ahead log.
  platform.database.executeScript('pragma wal_checkpoint(truncate)');
}
