import { createFakeClock } from '@streetglow/dev/fakes/fake-clock.ts';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import {
  apnsKeyPair,
  startApnsServer,
  TEST_APNS_SETTINGS,
  TEST_PUSH_MESSAGE,
  type ServiceResponse,
} from '../../../test/test-push-services.ts';
import { createLogger } from '../logger.ts';
import { createApnsSender } from './apns-sender.ts';

async function startSender(responses: ServiceResponse[] = [], timeoutMs = 30_000) {
  const apns = await startApnsServer(...responses);
  const dependencies = {
    endpoint: apns.endpoint,
    timeoutMs,
    clock: createFakeClock(1_800_000_000_000),
    logger: createLogger('silent'),
  };
  const sender = createApnsSender(TEST_APNS_SETTINGS, dependencies);
  onTestFinished(() => sender.close());
  return { ...apns, sendPush: () => sender.sendPush({ token: 'a1b2', provider: 'apns' }, TEST_PUSH_MESSAGE) };
}

it('addresses an alert to the device, with its topic, expiry and collapse id', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  expect(requests[0]?.headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-topic': 'app.streetglow',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': '1800003600',
    'apns-collapse-id': 'message:sender-id',
  });
});

it('puts the routing data in a top-level body object', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  expect(JSON.parse(requests[0]!.body)).toEqual({
    aps: { alert: { title: 'Lucía 🏃', body: 'Sent you a message' }, sound: 'default' },
    body: { kind: 'message', senderId: 'sender-id' },
  });
});

it('authenticates with an ES256 token of the team', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  const providerToken = requests[0]!.headers.authorization!.replace('bearer ', '');
  expect(await jwtVerify(providerToken, apnsKeyPair.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
});

it('reuses the provider token', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  await sendPush();
  expect(requests[1]!.headers.authorization).toBe(requests[0]!.headers.authorization);
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
])('reports %i %s as %s', async (status, reason, expectedResult) => {
  const { sendPush } = await startSender([{ status, body: { reason } }]);
  expect(await sendPush()).toBe(expectedResult);
});

it.each([
  [400, 'IdleTimeout'],
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('throws on %i %s and succeeds at the retry', async (status, reason) => {
  const { sendPush } = await startSender([{ status, body: { reason } }]);
  await expect(sendPush()).rejects.toThrow('APNs request failed');
  expect(await sendPush()).toBe('sent');
});

it('throws when APNs refuses the connection', async () => {
  const { sendPush, stopServer } = await startSender();
  stopServer();
  await expect(sendPush()).rejects.toThrow('APNs request failed');
});

it('throws when APNs does not answer in time', async () => {
  const { sendPush } = await startSender([null], 50);
  await expect(sendPush()).rejects.toThrow(/timeout/i);
});
