import { HOUR_MS } from '@streetglow/core/clock';
import { describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../server/test/test-server.ts';
import { createTestUser } from '../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../../test/connected-phone.ts';
import { getAccount, updateSetting } from './account.ts';
import { NetworkError } from './errors.ts';
import { endSession, revokeLeftoverTokens } from './session.ts';
import { isSessionExpiredAtom, readTokens } from './token-manager.ts';

const server = await startTestServer();

const createPhone = async () => createConnectedPhone(server, await createTestUser(server));

describe('requests', () => {
  it('share one refresh after a 401', async () => {
    const phone = await createPhone();
    const sendRequest = vi.spyOn(phone.platform.connectivity, 'sendRequest');
    server.clock.advanceTime(HOUR_MS);

    await Promise.all([1, 2, 3].map(() => phone.api.account.getAccount()));

    expect(sendRequest.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  it('fail with NetworkError after 10 s', async () => {
    const phone = await createPhone();
    const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());

    await expect(phone.api.account.getAccount()).rejects.toBeInstanceOf(NetworkError);

    expect(createTimeoutSignal).toHaveBeenCalledWith(10_000);
  });

  it('mark the session as expired when the server revoked it', async () => {
    const phone = await createPhone();
    await server.signedOutApi.auth.signOut(await readTokens(phone.platform));

    await expect(phone.api.account.getAccount()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });

    expect(phone.store.get(isSessionExpiredAtom)).toBe(true);
  });

  it('work again after the keychain was locked', async () => {
    const phone = await createPhone();
    phone.platform.secureStorage.setAccessible(false);
    await expect(phone.api.account.getAccount()).rejects.toThrow();

    phone.platform.secureStorage.setAccessible(true);

    await expect(phone.api.account.getAccount()).resolves.toMatchObject({ id: phone.userId });
  });
});

describe('restoreSession', () => {
  it('needs neither the network nor the keychain', async () => {
    const { platform, userId } = await createPhone();
    platform.connectivity.setOnline(false);
    platform.secureStorage.setAccessible(false);

    expect(getAccount(relaunchPhone(server, platform)).id).toBe(userId);
  });
});

describe('endSession', () => {
  it('revokes the tokens of an offline sign-out once online', async () => {
    const phone = await createPhone();
    const tokens = await readTokens(phone.platform);
    phone.platform.connectivity.setOnline(false);
    endSession(phone);

    phone.platform.connectivity.setOnline(true);
    await revokeLeftoverTokens(phone);

    await expect(server.signedOutApi.auth.refreshSession(tokens)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it("keeps a pending edit for the same user's next sign-in", async () => {
    const phone = await createPhone();
    updateSetting(phone, 'endTrimMeters', 900);
    endSession(phone);

    const nextSession = await createConnectedPhone(server, { id: phone.userId }, phone.platform);
    await nextSession.uploadQueue.processUploads();

    expect((await nextSession.api.account.getAccount()).settings.endTrimMeters).toBe(900);
  });

  it("stops the old session's client from using the next user's token", async () => {
    const phone = await createPhone();
    endSession(phone);

    await createConnectedPhone(server, await createTestUser(server), phone.platform);

    await expect(phone.api.account.getAccount()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});
