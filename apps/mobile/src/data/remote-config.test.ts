import { expect, it } from 'vitest';
import { createOfflinePhone, createOnlinePhone, restartProcess } from '../../test/test-phone.ts';
import { NetworkError } from './errors.ts';
import { downloadRemoteConfig, getRemoteConfig } from './remote-config.ts';

it('uses the default flags before the first download', async () => {
  const phone = await createOfflinePhone();

  expect(getRemoteConfig(phone)).toEqual({ glow_min_users: 3, live_share_enabled: true });
});

it('uses the downloaded flags after a restart without a network', async () => {
  const phone = await createOnlinePhone();
  phone.fakeApi.setHandler('system.getConfig', () => ({ glow_min_users: 5, live_share_enabled: false }));
  await downloadRemoteConfig(phone);
  phone.platform.connectivity.setOnline(false);
  const restartedPhone = restartProcess(phone);

  await expect(downloadRemoteConfig(restartedPhone)).rejects.toThrow(NetworkError);

  expect(getRemoteConfig(restartedPhone)).toEqual({ glow_min_users: 5, live_share_enabled: false });
});
