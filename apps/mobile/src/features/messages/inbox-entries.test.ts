import { expect, it } from 'vitest';
import { buildPendingMessage, buildThread } from '../../../test/test-social.ts';
import { buildInboxEntries, formatInboxTime } from './inbox-entries.ts';

const DATE_CONTEXT = { languageTag: 'en-GB', timeZone: 'UTC', nowMs: Date.parse('2027-01-09T12:00:00Z') };

it('lists a conversation that has only an unsent message', () => {
  const entries = buildInboxEntries('accepted', [], [buildPendingMessage()]);

  expect(entries).toMatchObject([{ preview: 'You: On my way', status: 'pending' }]);
});

it('keeps flagging a failed message after a newer one has arrived', () => {
  const failedMessage = buildPendingMessage({ errorCode: 'FORBIDDEN', writtenAt: 0 });

  const entries = buildInboxEntries('accepted', [buildThread()], [failedMessage]);

  expect(entries).toMatchObject([{ preview: 'Easy 5k tomorrow?', status: 'failed' }]);
});

it.each([
  ['2027-01-09T07:02Z', '07:02'],
  ['2027-01-08T23:59Z', 'Fri'],
  ['2027-01-03T00:00Z', 'Sun'],
  ['2027-01-02T23:59Z', '2 Jan'],
])('formats the time %s as "%s"', (time, expectedText) => {
  expect(formatInboxTime(Date.parse(time), DATE_CONTEXT)).toBe(expectedText);
});
