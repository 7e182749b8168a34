import { defineRoute, type } from '../schema.ts';
import { profileSchema, userIdSchema, userSummarySchema } from './profiles.ts';

export const MAX_FRIEND_COUNT = 2000;

const friendListsSchema = type({
  friends: profileSchema.array(),
  incoming: profileSchema.array(),
  outgoing: profileSchema.array(),
});
export type FriendLists = typeof friendListsSchema.infer;

export const friendsContract = {
  list: defineRoute('GET', '/friends', 'List friends and open friend requests').output(friendListsSchema),

  sendRequest: defineRoute('PUT', '/friend-requests/outgoing/{userId}', 'Send a friend request').input(userIdSchema),

  cancelRequest: defineRoute('DELETE', '/friend-requests/outgoing/{userId}', 'Cancel a sent request').input(
    userIdSchema,
  ),

  acceptRequest: defineRoute('PUT', '/friends/{userId}', 'Accept a received request').input(userIdSchema),

  declineRequest: defineRoute('DELETE', '/friend-requests/incoming/{userId}', 'Decline a request').input(userIdSchema),

  removeFriend: defineRoute('DELETE', '/friends/{userId}', 'End a friendship').input(userIdSchema),

  listBlocked: defineRoute('GET', '/blocks', 'List blocked users').output(userSummarySchema.array()),

  blockUser: defineRoute('PUT', '/blocks/{userId}', 'Block a user').input(userIdSchema),

  unblockUser: defineRoute('DELETE', '/blocks/{userId}', 'Unblock a user').input(userIdSchema),
};
