import type { Message } from '@streetglow/api/contracts/messages';
import { expect, it } from 'vitest';
import { buildMessage, buildPendingMessage } from '../../../test/test-social.ts';
import { buildMessageItems } from './message-items.ts';
import type { PendingMessage } from './message-outbox.ts';

const OWN_ID = 'own';
const DATE_CONTEXT = {
  languageTag: 'en-GB',
  timeZone: 'America/Montevideo',
  nowMs: Date.parse('2027-01-09T12:00:00Z'),
};

function buildItems(overrides: Partial<Message>[], pendingMessages: PendingMessage[] = []) {
  const messages = overrides.map((fields, index) => buildMessage({ sequenceNumber: index + 1, ...fields }));
  return buildMessageItems(OWN_ID, messages, pendingMessages, DATE_CONTEXT);
}

it("labels the first message of each day in the phone's time zone", () => {
  const times = ['2027-01-02T12:00Z', '2027-01-09T02:59Z', '2027-01-09T03:00Z', '2027-01-09T04:00Z'];

  const items = buildItems(times.map((time) => ({ sentAt: Date.parse(time) })));

  expect(items.map(({ dayLabel }) => dayLabel)).toEqual(['Saturday 2 January', 'Yesterday', 'Today', null]);
});

it('starts a group at a change of sender and after a pause', () => {
  const items = buildItems([{}, {}, { senderId: OWN_ID }, { senderId: OWN_ID, sentAt: DATE_CONTEXT.nowMs }]);

  expect(items.map(({ isGroupStart }) => isGroupStart)).toEqual([true, false, true, true]);
});

it('labels the last read and the last sent of the own messages', () => {
  const readMessage = { senderId: OWN_ID, readAt: DATE_CONTEXT.nowMs };

  const items = buildItems([readMessage, readMessage, { senderId: OWN_ID }, {}]);

  expect(items.map(({ statusLabel }) => statusLabel)).toEqual([null, 'Read 09:00', 'Sent', null]);
});

it('lists a message once when it arrives before its upload is confirmed', () => {
  const items = buildItems([{ id: 'same', senderId: OWN_ID }], [buildPendingMessage({ id: 'same' })]);

  expect(items).toMatchObject([{ state: 'sent' }]);
});

it('says why a message failed', () => {
  const items = buildItems([], [buildPendingMessage({ errorCode: 'CONFLICT' })]);

  expect(items).toMatchObject([{ statusLabel: 'Not sent. Wait until they accept your request.' }]);
});
