import type { Account } from '@streetglow/api/contracts/account';
import type { Database } from '../../infrastructure/database.ts';
import { getAccount } from '../account/account-queries.ts';
import { lockUser } from '../account/users.ts';
import { replaceAttachment } from './media.ts';

/** Deletes the previous avatar. A null `avatarKey` leaves the user without one. */
export function setAvatar(database: Database, userId: string, avatarKey: string | null): Promise<Account> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const account = await getAccount(transaction, userId);
    await replaceAttachment(transaction, userId, { previousKey: account.avatarKey, nextKey: avatarKey });
    await transaction.updateTable('users').set({ avatarKey }).where('id', '=', userId).execute();
    return { ...account, avatarKey };
  });
}
