import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createOnlinePhone } from '../../../test/test-phone.ts';
import { requestPermission } from '../../data/device-hooks.ts';
import type { PermissionStatus } from '../../platform/permissions.ts';
import { startDeviceTokenSync } from './start-device-token-sync.ts';

const TOKEN = { token: 'a1', provider: 'apns' } as const;
const NEXT_TOKEN = { token: 'b2', provider: 'apns' } as const;

async function startSync(status: PermissionStatus, handleRegistration = () => {}) {
  const phone = await createOnlinePhone();
  const { permissions, notifications, appLifecycle } = phone.platform;
  permissions.setStatus('notifications', status);
  notifications.setDeviceToken(TOKEN);
  phone.fakeApi.setHandler('push.registerDeviceToken', handleRegistration);
  onTestFinished(startDeviceTokenSync(phone));
  await setImmediate();

  function simulateAppResume() {
    appLifecycle.setInForeground(false);
    appLifecycle.setInForeground(true);
  }

  async function listRegistrations() {
    await setImmediate();
    return phone.fakeApi.getInputs('push.registerDeviceToken');
  }
  return { phone, simulateAppResume, listRegistrations };
}

it('registers the token once per launch', async () => {
  const { simulateAppResume, listRegistrations } = await startSync('granted');
  simulateAppResume();
  expect(await listRegistrations()).toEqual([TOKEN]);
});

it('registers a changed token', async () => {
  const { phone, listRegistrations } = await startSync('granted');
  phone.platform.notifications.setDeviceToken(NEXT_TOKEN);
  expect(await listRegistrations()).toEqual([TOKEN, NEXT_TOKEN]);
});

it('registers no token without the permission', async () => {
  const { phone, listRegistrations } = await startSync('denied');
  phone.platform.notifications.setDeviceToken(NEXT_TOKEN);
  expect(await listRegistrations()).toEqual([]);
});

it('registers the token when the prompt is accepted', async () => {
  const { phone, listRegistrations } = await startSync('undetermined');
  await requestPermission(phone, 'notifications');
  expect(await listRegistrations()).toEqual([TOKEN]);
});

it('registers the token when the permission is granted in the system settings', async () => {
  const { phone, simulateAppResume, listRegistrations } = await startSync('denied');
  phone.platform.permissions.setStatus('notifications', 'granted');
  simulateAppResume();
  expect(await listRegistrations()).toEqual([TOKEN]);
});

it('repeats a failed registration on entering the foreground', async () => {
  const { simulateAppResume, listRegistrations } = await startSync('granted', () => {
    throw new Error('simulated outage');
  });
  simulateAppResume();
  expect(await listRegistrations()).toEqual([TOKEN, TOKEN]);
});
