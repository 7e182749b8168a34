import type { Message } from '@streetglow/api/contracts/messages';
import { DAY_MS, MINUTE_MS } from '@streetglow/core/clock';
import { getErrorCodeMessage } from '../../data/errors.ts';
import {
  convertToLocalTime,
  formatDate,
  formatDay,
  formatRelativeLongDay,
  type DateContext,
} from '../../ui/date-format.ts';
import type { PendingMessage } from './message-outbox.ts';

type MessageContent = {
  id: string;
  body: string | null;
  sentAt: number;
  state: 'received' | 'sent' | 'pending' | 'failed';
  /** Shown below the bubble. */
  statusLabel: string | null;
};

export type MessageItem = MessageContent & {
  /** Set on the first message of a day. */
  dayLabel: string | null;
  /** False when it closely follows a message of the same sender. */
  isGroupStart: boolean;
};

export const REMOVED_MESSAGE_TEXT = 'Removed by a moderator';

const MAX_GROUP_INTERVAL_MS = 10 * MINUTE_MS;

const FAILURE_MESSAGES = {
  CONFLICT: 'Wait until they accept your request.',
  UNPROCESSABLE_CONTENT: 'That’s too many requests for one day.',
  NOT_FOUND: 'This account isn’t available.',
  BAD_REQUEST: 'It contains characters we can’t send.',
};

/** Both lists and the result are oldest first. */
export function buildMessageItems(
  userId: string,
  messages: Message[],
  pendingMessages: PendingMessage[],
  dateContext: DateContext,
): MessageItem[] {
  // The socket can deliver a message before the response to its upload arrives.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unconfirmedMessages = pendingMessages.filter(({ itemId }) => !storedIds.has(itemId));
  const contents = [
    ...describeStoredMessages(userId, messages, dateContext),
    ...describePendingMessages(unconfirmedMessages),
  ];
  const dayNumbers = contents.map(({ sentAt }) => getDayNumber(sentAt, dateContext));

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    const isDayStart = !previous || dayNumbers[index]! > dayNumbers[index - 1]!;
    return {
      ...content,
      dayLabel: isDayStart ? formatDayLabel(content.sentAt, dateContext) : null,
      isGroupStart: isDayStart || !isSameGroup(previous, content),
    };
  });
}

export function getDayNumber(timestamp: number, { timeZone }: DateContext): number {
  return Math.floor(convertToLocalTime(timestamp, timeZone) / DAY_MS);
}

function describeStoredMessages(userId: string, messages: Message[], dateContext: DateContext): MessageContent[] {
  const ownMessages = messages.filter(({ senderId }) => senderId === userId);
  const lastReadMessage = ownMessages.findLast(({ readAt }) => readAt !== null);
  return messages.map((message) => {
    const { id, body, sentAt, senderId } = message;
    const hasStatus = message === lastReadMessage || message === ownMessages.at(-1);
    const statusLabel = hasStatus ? formatReadState(message, dateContext) : null;
    return { id, body, sentAt, state: senderId === userId ? 'sent' : 'received', statusLabel };
  });
}

function describePendingMessages(pendingMessages: PendingMessage[]): MessageContent[] {
  const lastPendingId = pendingMessages.findLast(({ state }) => state !== 'failed')?.itemId;
  return pendingMessages.map(({ payload: { id, body, writtenAt: sentAt }, state, errorCode }) => {
    if (errorCode) {
      const statusLabel = `Not sent. ${getErrorCodeMessage(errorCode, FAILURE_MESSAGES)}`;
      return { id, body, sentAt, state: 'failed', statusLabel };
    }
    const statusLabel = state === 'uploading' ? 'Sending…' : 'Waiting to send';
    return { id, body, sentAt, state: 'pending', statusLabel: id === lastPendingId ? statusLabel : null };
  });
}

function formatReadState({ sentAt, readAt }: Message, dateContext: DateContext): string {
  if (readAt === null) return 'Sent';
  const isSameDay = getDayNumber(readAt, dateContext) === getDayNumber(sentAt, dateContext);
  return `Read ${isSameDay ? formatDate(readAt, 'time', dateContext) : formatDay(readAt, dateContext)}`;
}

function formatDayLabel(timestamp: number, dateContext: DateContext): string {
  return formatRelativeLongDay(convertToLocalTime(timestamp, dateContext.timeZone), dateContext);
}

function isSameGroup(previous: MessageContent, next: MessageContent): boolean {
  const hasSameSender = (previous.state === 'received') === (next.state === 'received');
  return hasSameSender && next.sentAt - previous.sentAt <= MAX_GROUP_INTERVAL_MS;
}
