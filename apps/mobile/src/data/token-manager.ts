import { ORPCError } from '@orpc/client';
import type { SessionTokens } from '@streetglow/api/contracts/auth';
import { MINUTE_MS } from '@streetglow/core/clock';
import { atom } from 'jotai';
import type { Platform } from '../platform/platform.ts';
import { getErrorCode } from './errors.ts';
import type { Services } from './services.ts';

export type TokenManager = {
  /** Returns a session token that stays valid for at least five minutes. */
  getSessionToken(): Promise<string>;
  /** Returns a successor of a token that the server refused. Concurrent callers share one refresh. */
  replaceSessionToken(staleSessionToken: string): Promise<string>;
  /** Calls `sendRequest`, and after a 401 once more with a refreshed token. */
  sendWithToken<Result extends { status: number }>(
    sendRequest: (sessionToken: string) => Promise<Result>,
  ): Promise<Result>;
  /** Makes every later call reject. */
  close(): void;
};

type StoredTokens = SessionTokens & { receivedAt: number };

const TOKENS_KEY = 'session-tokens';
/** The server's session tokens last 15 minutes. */
const REFRESH_AFTER_MS = 10 * MINUTE_MS;

/** True from the server's refusal of the refresh token until the next sign-in. */
export const isSessionExpiredAtom = atom(false);

/** True from the server's report that the account is deleted until the next sign-in. */
export const isAccountDeletedAtom = atom(false);

export async function readTokens({ secureStorage }: Platform): Promise<StoredTokens | null> {
  return JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? 'null');
}

export async function writeTokens({ secureStorage, clock }: Platform, tokens: SessionTokens): Promise<StoredTokens> {
  const storedTokens = { ...tokens, receivedAt: clock.getTimeMs() };
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify(storedTokens));
  return storedTokens;
}

export function deleteTokens({ secureStorage }: Platform): Promise<void> {
  return secureStorage.deleteItem(TOKENS_KEY);
}

export function createTokenManager({ platform, publicApi, store }: Services): TokenManager {
  let cachedTokens: StoredTokens | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new ORPCError('UNAUTHORIZED', { message: 'the user signed out' });
  }

  function expireSession(): never {
    store.set(isSessionExpiredAtom, true);
    throw new ORPCError('UNAUTHORIZED', { message: 'the refresh token is missing or was refused' });
  }

  /** The server's GONE is not passed on, because upload handlers read that code as the deletion of their item. */
  function reportAccountDeletion(): never {
    assertOpen();
    store.set(isAccountDeletedAtom, true);
    throw new ORPCError('UNAUTHORIZED', { message: 'the account was deleted' });
  }

  async function loadTokens(): Promise<StoredTokens> {
    cachedTokens ??= await readTokens(platform);
    assertOpen();
    // A backup restored on another phone has the database but not the keychain.
    return cachedTokens ?? expireSession();
  }

  async function exchangeRefreshToken(refreshToken: string): Promise<string> {
    const tokens = await publicApi.auth.refreshSession({ refreshToken }).catch((error: unknown) => {
      if (getErrorCode(error) === 'GONE') reportAccountDeletion();
      if (getErrorCode(error) !== 'UNAUTHORIZED') throw error;
      return null;
    });
    assertOpen();
    cachedTokens = await writeTokens(platform, tokens ?? expireSession());
    return cachedTokens.sessionToken;
  }

  async function replaceSessionToken(staleSessionToken: string): Promise<string> {
    const { sessionToken, refreshToken } = await loadTokens();
    if (sessionToken !== staleSessionToken) return sessionToken;
    pendingRefresh ??= exchangeRefreshToken(refreshToken).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getSessionToken(): Promise<string> {
    const { sessionToken, receivedAt } = await loadTokens();
    const isFresh = Math.abs(platform.clock.getTimeMs() - receivedAt) < REFRESH_AFTER_MS;
    return isFresh ? sessionToken : replaceSessionToken(sessionToken);
  }

  return {
    getSessionToken,
    replaceSessionToken,
    async sendWithToken(sendRequest) {
      const sessionToken = await getSessionToken();
      const result = await sendRequest(sessionToken);
      return result.status === 401 ? sendRequest(await replaceSessionToken(sessionToken)) : result;
    },
    close() {
      isClosed = true;
    },
  };
}
