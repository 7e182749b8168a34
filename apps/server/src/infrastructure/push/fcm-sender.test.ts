import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';
import {
  fcmKeyPair,
  startGoogleServer,
  TEST_FCM_SETTINGS,
  TEST_PUSH_MESSAGE,
  type ServiceResponse,
} from '../../../test/test-push-services.ts';
import { createLogger } from '../logger.ts';
import { createFcmSender } from './fcm-sender.ts';

async function startSender(responses: ServiceResponse[] = [], timeoutMs = 30_000) {
  const google = await startGoogleServer(...responses);
  const sender = createFcmSender(TEST_FCM_SETTINGS, {
    sendRequest: google.sendRequest,
    timeoutMs,
    logger: createLogger('silent'),
  });
  return { ...google, sendPush: () => sender.sendPush({ token: 'c3:d4', provider: 'fcm' }, TEST_PUSH_MESSAGE) };
}

function buildErrorResponse(code: number, status: string, errorCode?: string): ServiceResponse {
  const details = errorCode && [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, body: { error: { code, status, details } } };
}

it('posts to the project with the access token', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  expect(requests).toMatchObject([
    {
      path: '/fcm.googleapis.com/v1/projects/streetglow-test/messages:send',
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

it('sends a data message of high priority with the keys of expo-notifications', async () => {
  const { sendPush, requests } = await startSender();
  await sendPush();
  expect(JSON.parse(requests[0]!.body).message).toEqual({
    token: 'c3:d4',
    android: { priority: 'HIGH', ttl: '3600s' },
    data: {
      title: 'Lucía 🏃',
      message: 'Sent you a message',
      body: '{"kind":"message","senderId":"sender-id"}',
      channelId: 'default',
      tag: 'message:sender-id',
    },
  });
});

it('obtains the access token with an assertion of the service account', async () => {
  const { sendPush, tokenRequests } = await startSender();
  await sendPush();
  const assertion = new URLSearchParams(tokenRequests[0]!.body).get('assertion')!;
  expect((await jwtVerify(assertion, fcmKeyPair.publicKey)).payload).toMatchObject({
    iss: 'push@streetglow.example',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

it('reuses the access token', async () => {
  const { sendPush, tokenRequests } = await startSender();
  await sendPush();
  await sendPush();
  expect(tokenRequests).toHaveLength(1);
});

it.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'unregistered'],
  [404, 'NOT_FOUND', undefined, 'rejected'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
])('reports %i %s with error code %s as %s', async (code, status, errorCode, expectedResult) => {
  const { sendPush } = await startSender([buildErrorResponse(code, status, errorCode)]);
  expect(await sendPush()).toBe(expectedResult);
});

it.each([
  buildErrorResponse(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
  buildErrorResponse(500, 'INTERNAL', 'INTERNAL'),
  buildErrorResponse(503, 'UNAVAILABLE', 'UNAVAILABLE'),
  { status: 502 },
])('throws on status $status and succeeds at the retry', async (response) => {
  const { sendPush } = await startSender([response]);
  await expect(sendPush()).rejects.toThrow('FCM request failed');
  expect(await sendPush()).toBe('sent');
});

it('throws when Google refuses the service account', async () => {
  const { sendPush, tokenResponse } = await startSender();
  tokenResponse.status = 400;
  await expect(sendPush()).rejects.toMatchObject({ status: 400 });
});

it('throws when FCM refuses the connection', async () => {
  const { sendPush, stopServer } = await startSender();
  await sendPush();
  stopServer();
  await expect(sendPush()).rejects.toThrow('fetch failed');
});

it('throws when FCM does not answer in time', async () => {
  const { sendPush } = await startSender([null], 50);
  await expect(sendPush()).rejects.toThrow(/timeout/i);
});
