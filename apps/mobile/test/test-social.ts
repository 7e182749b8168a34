import type { Message, Thread } from '@streetglow/api/contracts/messages';
import type { Profile } from '@streetglow/api/contracts/profiles';
import type { PendingMessage } from '../src/features/messages/message-outbox.ts';

export const OTHER_USER_ID = '00000000-0000-4000-8000-0000000000aa';
export const THREAD_ID = '00000000-0000-4000-8000-0000000000bb';

const SENT_AT = Date.parse('2027-01-09T06:00:00Z');

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: OTHER_USER_ID,
    handle: 'lucia_p',
    displayName: 'Lucía P.',
    avatarKey: null,
    relationship: 'friend',
    presence: null,
    ...overrides,
  };
}

/** Builds an unread message from the other user, sent an hour before the fake clock's start. */
export function buildMessage({ sequenceNumber = 1, ...overrides }: Partial<Message> = {}): Message {
  return {
    id: `00000000-0000-4000-9000-${String(sequenceNumber).padStart(12, '0')}`,
    threadId: THREAD_ID,
    sequenceNumber,
    senderId: OTHER_USER_ID,
    body: 'Easy 5k tomorrow?',
    sentAt: SENT_AT,
    readAt: null,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    state: 'accepted',
    otherUser: buildProfile(),
    lastMessage: buildMessage(),
    unreadCount: 0,
    ...overrides,
  };
}

export function buildPendingMessage({
  id = 'pending',
  body = 'On my way',
  writtenAt = SENT_AT,
  errorCode = '',
} = {}): PendingMessage {
  const payload = { id, recipient: buildProfile(), body, writtenAt };
  return { itemId: id, payload, state: errorCode ? 'failed' : 'queued', errorCode: errorCode || null };
}
