import { DELETION_CONFIRMATION } from '@streetglow/api/contracts/account-deletion';
import { logBackgroundError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';
import { isAccountDeletedAtom } from '../../data/token-manager.ts';
import { deleteLocalAccount } from './local-deletion.ts';

/** The phone's copy is deleted only once the server has confirmed the deletion. */
export async function deleteAccount(services: UserServices): Promise<void> {
  const { api, store } = services;
  try {
    await api.accountDeletion.deleteAccount({ confirmation: DELETION_CONFIRMATION });
  } catch (error) {
    // If only the response was lost, this request causes a token refresh, which reports the deletion.
    await api.account.getAccount().catch(logBackgroundError);
    if (!store.get(isAccountDeletedAtom)) throw error;
  }
  await deleteLocalAccount(services);
}
