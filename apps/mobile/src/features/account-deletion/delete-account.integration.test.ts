import { createFakePlatform, type FakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../../../test/connected-phone.ts';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { updateSetting } from '../../data/account.ts';
import { NetworkError } from '../../data/errors.ts';
import { userServicesAtom } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { startServices } from '../../start-services.ts';
import { registerLocalPhoto } from '../media/local-photos.ts';
import { startRecording } from '../recording/recording-actions.ts';
import { deleteAccount } from './delete-account.ts';

const EMPTY_STORAGE = { rows: [], files: [], secureKeys: [] };
const POLL_OPTIONS = { timeout: 10_000 };

const server = await startTestServer();

/** Signs a new user in, with an activity, a queued upload and a queued photo on the phone. */
async function createPhone(platform = createFakePlatform()) {
  const user = await createTestUser(server);
  const phone = await createConnectedPhone(server, user, platform);
  platform.connectivity.setOnline(false);
  storeTestActivity(phone);
  updateSetting(phone, 'hideEnds', false);
  registerLocalPhoto(phone, `${user.id}.jpg`);
  await platform.fileStore.persistFile(platform.fileStore.addFile('photo.jpg', new Uint8Array(1)), `${user.id}.jpg`);
  await phone.uploadQueue.processUploads();
  platform.connectivity.setOnline(true);
  return { user, phone, platform };
}

function readStorage({ database, fileStore, secureStorage }: FakePlatform) {
  const tables = database.getRows<{ name: string }>(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
  );
  return {
    rows: tables.flatMap(({ name }) => database.getRows(`select * from ${name}`)),
    files: fileStore.listFiles(),
    secureKeys: [...secureStorage.items.keys()],
  };
}

describe('deleteAccount', () => {
  it('deletes every row, file and token on the phone', async () => {
    const { phone, platform } = await createPhone();

    await deleteAccount(phone);

    expect(readStorage(platform)).toEqual(EMPTY_STORAGE);
  });

  it('keeps the data of another user of the phone', async () => {
    const { phone: previousSession, platform } = await createPhone();
    endSession(previousSession);
    const { rows, files } = readStorage(platform);
    const { phone } = await createPhone(platform);

    await deleteAccount(phone);

    expect(readStorage(platform)).toEqual({ rows, files, secureKeys: [] });
  });

  it('stops a recording', async () => {
    const { phone, platform } = await createPhone();
    onTestFinished(startServices(phone));
    await startRecording(phone, 'run');

    await deleteAccount(phone);

    await expect.poll(() => platform.location.isRecordingUpdatesActive()).toBe(false);
    expect(platform.stepCounter.isCounting()).toBe(false);
  });

  it('deletes nothing when the request does not reach the server', async () => {
    const { phone, platform } = await createPhone();
    const expectedStorage = readStorage(platform);
    vi.spyOn(platform.connectivity, 'sendRequest').mockRejectedValueOnce(new TypeError('connection refused'));

    await expect(deleteAccount(phone)).rejects.toBeInstanceOf(NetworkError);

    expect(readStorage(platform)).toEqual(expectedStorage);
  });

  it('succeeds when the response is lost', async () => {
    const { phone, platform } = await createPhone();
    vi.spyOn(platform.connectivity, 'sendRequest').mockImplementationOnce(async (url, init) => {
      await fetch(url, init);
      throw new TypeError('connection reset');
    });

    await deleteAccount(phone);

    expect(readStorage(platform)).toEqual(EMPTY_STORAGE);
  });
});

describe('the next launch', () => {
  it('deletes the copy of an account that was deleted on the server', async () => {
    const { user, platform } = await createPhone();
    await user.api.accountDeletion.deleteAccount({ confirmation: 'DELETE' });

    onTestFinished(startServices(relaunchPhone(server, platform)));

    await expect.poll(() => readStorage(platform), POLL_OPTIONS).toEqual(EMPTY_STORAGE);
  });

  it('keeps the copy of an account that a restored backup lacks', async () => {
    const { user, platform } = await createPhone();
    await server.database.deleteFrom('users').where('id', '=', user.id).execute();
    const phone = relaunchPhone(server, platform);

    onTestFinished(startServices(phone));

    await expect.poll(() => phone.store.get(userServicesAtom), POLL_OPTIONS).toBeNull();
    expect(platform.database.getRows('select id from activities')).toHaveLength(1);
  });
});
