import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { findThreadWithUser, getUnreadCounts, listThreads } from './inbox.ts';
import { sendMessage } from './message-sending.ts';
import { listMessages, markMessagesRead } from './messages.ts';
import { resolveThreadRequest } from './threads.ts';

const procedures = authenticatedProcedures.messages;

export const messagesRouter = {
  listThreads: procedures.listThreads.handler(({ context, input }) => listThreads(context, context.userId, input)),

  getUnreadCounts: procedures.getUnreadCounts.handler(({ context: { database, userId } }) =>
    getUnreadCounts(database, userId),
  ),

  findThread: procedures.findThread.handler(async ({ context, input }) => ({
    thread: await findThreadWithUser(context, context.userId, input.userId),
  })),

  listMessages: procedures.listMessages.handler(({ context: { database, userId }, input }) =>
    listMessages(database, userId, input),
  ),

  sendMessage: procedures.sendMessage.handler(({ context, input }) => sendMessage(context, context.userId, input)),

  markRead: procedures.markRead.handler(({ context, input }) => markMessagesRead(context, context.userId, input)),

  acceptThread: procedures.acceptThread.handler(({ context: { database, userId }, input }) =>
    resolveThreadRequest(database, userId, input.threadId, 'accepted'),
  ),

  declineThread: procedures.declineThread.handler(({ context: { database, userId }, input }) =>
    resolveThreadRequest(database, userId, input.threadId, 'declined'),
  ),
};
