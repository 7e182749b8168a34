import { createRandomGenerator } from '@streetglow/dev/simulation/random.ts';
import { expect, it } from 'vitest';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { openTestSocket } from '../../../test/test-socket.ts';
import { createTestUser } from '../../../test/test-users.ts';

const CASE_COUNT = 150;
const FRAGMENTS = [
  '',
  '"',
  '\\',
  '{',
  '}',
  '[',
  ']',
  ':',
  ',',
  ' ',
  '0',
  'null',
  '\0',
  '\\u0000',
  '\\ud800',
  '🏃',
  '"__proto__":{},',
];
const INVALID_UTF8 = Buffer.from([0xff, 0xc0]);

const server = await startTestServer();
const { sender: friend, viewer } = await createFriendPair(server);
const stranger = await createTestUser(server);
const authenticationJson = JSON.stringify({ type: 'authenticate', sessionToken: viewer.tokens.sessionToken });

/** Replaces up to three byte ranges of `json`. */
function mutateMessage(json: string, seed: number) {
  const random = createRandomGenerator(seed);
  const replacements = [...FRAGMENTS.map((fragment) => Buffer.from(fragment)), INVALID_UTF8, Buffer.from(json)];
  let bytes = Buffer.from(json);
  for (let remainingCount = random.sampleInteger(1, 3); remainingCount > 0; remainingCount -= 1) {
    const startIndex = random.sampleInteger(0, bytes.length);
    const endIndex = startIndex + random.pickItem([0, 1, 1, 8]);
    bytes = Buffer.concat([bytes.subarray(0, startIndex), random.pickItem(replacements), bytes.subarray(endIndex)]);
  }
  return random.pickItem([bytes, String(bytes)]);
}

/** Sends each mutation on a socket of its own. A final invalid message ends a socket that the mutation left open. */
async function sendMutations(json: string, precedingMessages: string[]) {
  const closeCodes = new Set<number>();
  const messageTypes = new Set<string>();
  for (let seed = 1; seed <= CASE_COUNT; seed += 1) {
    const { socket, closeCode, receivedMessages } = await openTestSocket(server);
    for (const message of [...precedingMessages, mutateMessage(json, seed), 'end']) socket.send(message);
    closeCodes.add(await closeCode);
    for (const { type } of receivedMessages) messageTypes.add(type);
  }
  return { closeCodes, messageTypes };
}

// An unexpected exception closes the socket with 4000.
it('raises no unexpected exception for a mutated authentication', async () => {
  const { closeCodes } = await sendMutations(authenticationJson, []);
  expect(closeCodes).toEqual(new Set([4400, 4401]));
});

it.each([
  ['join', { type: 'join', channel: `live:${friend.id}` }],
  ['leave', { type: 'leave', channel: 'presence' }],
])('raises no unexpected exception for a mutated %s', async (_type, message) => {
  const { closeCodes } = await sendMutations(JSON.stringify(message), [authenticationJson]);
  expect(closeCodes).toEqual(new Set([4400]));
});

it('never admits a mutated join to the channel of a stranger', async () => {
  const json = JSON.stringify({ type: 'join', channel: `live:${stranger.id}` });
  const { messageTypes } = await sendMutations(json, [authenticationJson]);
  expect(messageTypes).toContain('refused');
  expect(messageTypes).not.toContain('joined');
});
