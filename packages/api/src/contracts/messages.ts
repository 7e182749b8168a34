import { countSchema, createTextSchema, defineRoute, idSchema, timestampSchema, type } from '../schema.ts';
import { profileSchema, userIdSchema } from './profiles.ts';

export const MAX_MESSAGE_CHARACTERS = 2000;

export const messageSchema = type({
  id: idSchema,
  threadId: idSchema,
  /** Counts up from 1 within the thread. */
  sequenceNumber: countSchema,
  senderId: idSchema,
  /** Null once a moderator has removed the message. */
  body: 'string | null',
  sentAt: timestampSchema,
  readAt: timestampSchema.or('null'),
});
export type Message = typeof messageSchema.infer;

const threadSchema = type({
  id: idSchema,
  /** A declined request stays `request_sent` for its sender, and disappears for its recipient. */
  state: "'accepted' | 'request_sent' | 'request_received'",
  otherUser: profileSchema,
  lastMessage: messageSchema,
  unreadCount: countSchema,
});
export type Thread = typeof threadSchema.infer;

const threadCategorySchema = type("'accepted' | 'requests'");
export type ThreadCategory = typeof threadCategorySchema.infer;

const threadPageSchema = type({ threads: threadSchema.array(), nextCursor: idSchema.or('null') });
export type ThreadPage = typeof threadPageSchema.infer;

const threadIdSchema = type({ threadId: idSchema });

const newMessageSchema = type({
  id: idSchema,
  recipientId: idSchema,
  body: createTextSchema(MAX_MESSAGE_CHARACTERS).narrow(
    (body, context) => /\S/.test(body) || context.mustBe('not blank'),
  ),
});
export type NewMessage = typeof newMessageSchema.infer;

export const messagesContract = {
  listThreads: defineRoute('GET', '/threads', 'List accepted threads or requests, by their latest message')
    .input(type({ category: threadCategorySchema, 'cursor?': idSchema }))
    .output(threadPageSchema),

  getUnreadCounts: defineRoute(
    'GET',
    '/me/unread-counts',
    'Count unread messages and received message requests',
  ).output(type({ messageCount: countSchema, requestCount: countSchema })),

  findThread: defineRoute('GET', '/users/{userId}/thread', 'Get the thread with a user, if there is one')
    .input(userIdSchema)
    .output(type({ thread: threadSchema.or('null') })),

  listMessages: defineRoute('GET', '/threads/{threadId}/messages', 'List up to 50 messages, newest first')
    .input(threadIdSchema.merge({ 'beforeSequenceNumber?': countSchema }))
    .output(messageSchema.array()),

  sendMessage: defineRoute('PUT', '/messages/{id}', 'Send a message, starting a thread or a request if needed')
    .errors({
      CONFLICT: { message: 'a request holds one message until it is accepted' },
      UNPROCESSABLE_CONTENT: { message: 'the daily limit of message requests is reached' },
    })
    .input(newMessageSchema)
    .output(messageSchema),

  markRead: defineRoute('POST', '/threads/{threadId}/read', 'Mark the messages up to a number as read').input(
    threadIdSchema.merge({ sequenceNumber: countSchema }),
  ),

  acceptThread: defineRoute('POST', '/threads/{threadId}/accept', 'Accept a message request').input(threadIdSchema),

  declineThread: defineRoute('POST', '/threads/{threadId}/decline', 'Decline a message request').input(threadIdSchema),
};
