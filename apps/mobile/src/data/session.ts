import { addSessionToken, createApiClient } from '@streetglow/api/client';
import type { SignInResult } from '@streetglow/api/contracts/auth';
import { logBackgroundError } from './errors.ts';
import { sendWithTimeout } from './http.ts';
import { createRealtimeClient } from './realtime-client.ts';
import { userServicesAtom, type Services, type UserServices } from './services.ts';
import {
  createTokenManager,
  deleteTokens,
  isAccountDeletedAtom,
  isSessionExpiredAtom,
  readTokens,
  writeTokens,
} from './token-manager.ts';

/** Restores the signed-in user from SQLite alone, so that recording needs neither the network nor the keychain. */
export function restoreSession(services: Services): void {
  const account = services.platform.database.getFirstRow<{ userId: string }>(
    'select user_id as userId from accounts where is_signed_in',
  );
  if (account) services.store.set(userServicesAtom, createUserServices(services, account.userId));
}

export async function beginSession(services: Services, { tokens, account }: SignInResult): Promise<void> {
  const { platform, store } = services;
  await revokeLeftoverTokens(services);
  await writeTokens(platform, tokens);
  platform.database.runStatement(
    `insert into accounts (user_id, account_json, is_signed_in) values (?, ?, true)
     on conflict do update set account_json = excluded.account_json, is_signed_in = true`,
    [account.id, JSON.stringify(account)],
  );
  store.set(isSessionExpiredAtom, false);
  store.set(isAccountDeletedAtom, false);
  store.set(userServicesAtom, createUserServices(services, account.id));
}

/** Signs out at once, also offline. The user's local data stays for their next sign-in. */
export function endSession(services: UserServices): void {
  services.platform.database.runStatement('update accounts set is_signed_in = false');
  services.tokenManager.close();
  services.store.set(userServicesAtom, null);
  services.queryClient.clear();
  revokeLeftoverTokens(services).catch(logBackgroundError);
}

/** Revokes and deletes the tokens that an offline sign-out or an earlier installation left in the keychain. */
export async function revokeLeftoverTokens({ platform, publicApi, store }: Services): Promise<void> {
  if (store.get(userServicesAtom)) return;
  const tokens = await readTokens(platform);
  if (!tokens || store.get(userServicesAtom)) return;

  await publicApi.auth.signOut({ refreshToken: tokens.refreshToken });
  // A sign-in may have replaced the tokens during the request.
  if ((await readTokens(platform))?.refreshToken === tokens.refreshToken) await deleteTokens(platform);
}

function createUserServices(services: Services, userId: string): UserServices {
  const tokenManager = createTokenManager(services);
  const api = createApiClient(services.apiUrl, (url, init) =>
    tokenManager.sendWithToken((sessionToken) =>
      sendWithTimeout(services.platform.connectivity, url, addSessionToken(init, sessionToken)),
    ),
  );
  return { ...services, userId, api, tokenManager, realtime: createRealtimeClient(services, tokenManager) };
}
