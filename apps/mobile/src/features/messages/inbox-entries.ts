import type { Thread, ThreadCategory } from '@streetglow/api/contracts/messages';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { formatDate, formatDay, type DateContext } from '../../ui/date-format.ts';
import { getDayNumber, REMOVED_MESSAGE_TEXT } from './message-items.ts';
import type { PendingMessage } from './message-outbox.ts';

export type InboxEntry = {
  user: UserSummary;
  preview: string;
  lastMessageAt: number;
  unreadCount: number;
  status: 'request_sent' | 'pending' | 'failed' | null;
};

/** Lists one entry per user, newest first. Unsent messages, which are oldest first, count towards `accepted`. */
export function buildInboxEntries(
  category: ThreadCategory,
  threads: Thread[],
  pendingMessages: PendingMessage[],
): InboxEntry[] {
  const entryByUserId = new Map(threads.map((thread) => [thread.otherUser.id, buildThreadEntry(thread)]));

  for (const { payload, state } of category === 'accepted' ? pendingMessages : []) {
    const entry = entryByUserId.get(payload.recipient.id);
    const status = state === 'failed' || entry?.status === 'failed' ? 'failed' : 'pending';
    const isSuperseded = entry && state === 'failed' && entry.lastMessageAt > payload.writtenAt;
    entryByUserId.set(payload.recipient.id, {
      user: entry?.user ?? payload.recipient,
      preview: isSuperseded ? entry.preview : `You: ${formatPreview(payload.body)}`,
      lastMessageAt: isSuperseded ? entry.lastMessageAt : payload.writtenAt,
      unreadCount: entry?.unreadCount ?? 0,
      status,
    });
  }
  return [...entryByUserId.values()].sort((first, second) => second.lastMessageAt - first.lastMessageAt);
}

/** Returns "07:02" today, "Fri" within a week, and "2 Jan" before that. */
export function formatInboxTime(timestamp: number, dateContext: DateContext): string {
  const ageDays = getDayNumber(dateContext.nowMs, dateContext) - getDayNumber(timestamp, dateContext);
  if (ageDays <= 0) return formatDate(timestamp, 'time', dateContext);
  return ageDays < 7 ? formatDate(timestamp, 'weekday', dateContext) : formatDay(timestamp, dateContext);
}

function buildThreadEntry({ otherUser, lastMessage, unreadCount, state }: Thread): InboxEntry {
  const text = formatPreview(lastMessage.body ?? REMOVED_MESSAGE_TEXT);
  return {
    user: otherUser,
    preview: lastMessage.senderId === otherUser.id ? text : `You: ${text}`,
    lastMessageAt: lastMessage.sentAt,
    unreadCount,
    status: state === 'request_sent' ? state : null,
  };
}

function formatPreview(body: string): string {
  return body.trim().replaceAll(/\s+/g, ' ');
}
