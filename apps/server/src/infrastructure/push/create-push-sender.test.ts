import { expect, it, onTestFinished } from 'vitest';
import {
  startApnsServer,
  startGoogleServer,
  TEST_APNS_SETTINGS,
  TEST_FCM_SETTINGS,
  TEST_PUSH_MESSAGE,
} from '../../../test/test-push-services.ts';
import { ConfigurationError } from '../command.ts';
import { createLogger } from '../logger.ts';
import { createPushSender } from './create-push-sender.ts';

type SettingsOverrides = Partial<Parameters<typeof createPushSender>[0]>;

const PROVIDERS = ['apns', 'apns_sandbox', 'fcm'] as const;

async function startSender(overrides: SettingsOverrides = {}) {
  const servers = {
    apns: await startApnsServer(),
    apns_sandbox: await startApnsServer(),
    fcm: await startGoogleServer(),
  };
  const settings = { apns: TEST_APNS_SETTINGS, fcm: TEST_FCM_SETTINGS, ...overrides };
  const sender = createPushSender(settings, createLogger('silent'), {
    apnsEndpoint: servers.apns.endpoint,
    apnsSandboxEndpoint: servers.apns_sandbox.endpoint,
    sendGoogleRequest: servers.fcm.sendRequest,
  });
  onTestFinished(() => sender.close());
  return { sender, servers };
}

it.each(PROVIDERS)('sends a token of %s to that service only', async (provider) => {
  const { sender, servers } = await startSender();
  await sender.sendPush({ token: 'a1b2', provider }, TEST_PUSH_MESSAGE);
  expect(PROVIDERS.filter((name) => servers[name].requests.length > 0)).toEqual([provider]);
});

it.each(PROVIDERS)('drops a push for %s when it is not configured', async (provider) => {
  const { sender } = await startSender({ apns: null, fcm: null });
  expect(await sender.sendPush({ token: 'a1b2', provider }, TEST_PUSH_MESSAGE)).toBe('rejected');
});

it.each<[string, SettingsOverrides]>([
  ['an APNs key that is not PEM', { apns: { ...TEST_APNS_SETTINGS, privateKey: 'AuthKey.p8' } }],
  [
    'an RSA key for APNs',
    { apns: { ...TEST_APNS_SETTINGS, privateKey: JSON.parse(TEST_FCM_SETTINGS.serviceAccountJson).private_key } },
  ],
  ['a service account that is not JSON', { fcm: { serviceAccountJson: 'account.json' } }],
  ['a service account without a key', { fcm: { serviceAccountJson: '{"project_id":"streetglow"}' } }],
])('refuses %s', async (_description, overrides) => {
  await expect(startSender(overrides)).rejects.toThrow(ConfigurationError);
});
