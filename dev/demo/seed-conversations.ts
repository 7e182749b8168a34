import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@streetglow/core/clock';
import { sendMessage } from '@streetglow/server/features/messages/message-sending';
import { markMessagesRead } from '@streetglow/server/features/messages/messages';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import { DEMO_FRIENDS, DEMO_MESSAGE_REQUEST_SENDER, getDemoUserId } from './demo-people.ts';

type DemoMessage = { sender: 'account' | 'other'; body: string };

/** Consecutive messages between the demo account and `otherUser`. */
type DemoExchange = { otherUser: { handle: string }; ageDays: number; isUnread?: boolean; messages: DemoMessage[] };

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

const EXCHANGES: DemoExchange[] = [
  {
    otherUser: DEMO_FRIENDS.jon,
    ageDays: 7,
    messages: [
      { sender: 'other', body: 'Try Parque Batlle. Twice round is almost exactly 5k' },
      { sender: 'account', body: 'Thanks for the loop' },
    ],
  },
  {
    otherUser: DEMO_FRIENDS.ana,
    ageDays: 2,
    messages: [
      { sender: 'account', body: 'How was the golf course route?' },
      { sender: 'other', body: 'That hill is worse than it looks' },
    ],
  },
  {
    otherUser: DEMO_FRIENDS.mateo,
    ageDays: 1,
    messages: [
      { sender: 'other', body: 'Can’t do Saturday. How about Sunday?' },
      { sender: 'account', body: 'Sunday works. Long and slow?' },
    ],
  },
  {
    otherUser: DEMO_FRIENDS.lucia,
    ageDays: 1,
    messages: [
      { sender: 'other', body: 'Easy 5k tomorrow?' },
      { sender: 'account', body: 'Yes! The coast loop is the brightest thing on the map' },
      { sender: 'account', body: 'Seven at the lighthouse?' },
    ],
  },
  {
    otherUser: DEMO_FRIENDS.lucia,
    ageDays: 0,
    isUnread: true,
    messages: [
      { sender: 'other', body: 'Perfect morning for it' },
      { sender: 'other', body: 'Heading out now, catch me up!' },
    ],
  },
  {
    otherUser: DEMO_MESSAGE_REQUEST_SENDER,
    ageDays: 0,
    isUnread: true,
    messages: [{ sender: 'other', body: 'Hi! Saw your pin by the lake. Is that path paved all the way round?' }],
  },
];

export async function seedConversations(context: ServerContext, accountId: string): Promise<void> {
  for (const { otherUser, ageDays, isUnread, messages } of EXCHANGES) {
    const otherId = await getDemoUserId(context, otherUser);
    const startedAt = context.clock.getTimeMs() - ageDays * DAY_MS - messages.length * MESSAGE_INTERVAL_MS;

    for (const [index, { sender, body }] of messages.entries()) {
      const pastContext = { ...context, clock: { getTimeMs: () => startedAt + index * MESSAGE_INTERVAL_MS } };
      const [senderId, recipientId] = sender === 'account' ? [accountId, otherId] : [otherId, accountId];
      const message = await sendMessage(pastContext, senderId, { id: randomUUID(), recipientId, body });
      if (!isUnread) await markMessagesRead(pastContext, recipientId, message);
    }
  }
}
