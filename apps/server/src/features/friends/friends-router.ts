import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from './friend-requests.ts';
import { listFriends, removeFriend } from './friendships.ts';

const procedures = authenticatedProcedures.friends;

export const friendsRouter = {
  list: procedures.list.handler(({ context }) => listFriends(context, context.userId)),

  sendRequest: procedures.sendRequest.handler(({ context, input }) =>
    sendFriendRequest(context, context.userId, input.userId),
  ),

  cancelRequest: procedures.cancelRequest.handler(({ context: { database, userId }, input }) =>
    cancelFriendRequest(database, userId, input.userId),
  ),

  acceptRequest: procedures.acceptRequest.handler(({ context, input }) =>
    acceptFriendRequest(context, context.userId, input.userId),
  ),

  declineRequest: procedures.declineRequest.handler(({ context: { database, userId }, input }) =>
    declineFriendRequest(database, userId, input.userId),
  ),

  removeFriend: procedures.removeFriend.handler(({ context: { database, userId }, input }) =>
    removeFriend(database, userId, input.userId),
  ),

  listBlocked: procedures.listBlocked.handler(({ context: { database, userId } }) =>
    listBlockedUsers(database, userId),
  ),

  blockUser: procedures.blockUser.handler(({ context: { database, userId }, input }) =>
    blockUser(database, userId, input.userId),
  ),

  unblockUser: procedures.unblockUser.handler(({ context: { database, userId }, input }) =>
    unblockUser(database, userId, input.userId),
  ),
};
