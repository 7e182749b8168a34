export const RELATIONSHIP_OPERATIONS = [
  'sendRequest',
  'cancelRequest',
  'acceptRequest',
  'declineRequest',
  'removeFriend',
  'blockUser',
  'unblockUser',
  'sendMessage',
  'acceptThread',
  'declineThread',
] as const;

export type RelationshipOperation = (typeof RELATIONSHIP_OPERATIONS)[number];

/** An in-memory statement of the rules between two users, against which the server is compared. */
export function createRelationshipModel() {
  const requesterIds = new Set<string>();
  const pastRequesterIds = new Set<string>();
  const declinedRequesterIds = new Set<string>();
  let areFriends = false;
  let blockerId: string | null = null;
  let thread: { creatorId: string; state: 'request' | 'accepted' | 'declined' } | null = null;

  function createFriendship() {
    areFriends = true;
    for (const ids of [requesterIds, pastRequesterIds, declinedRequesterIds]) ids.clear();
    if (thread) thread.state = 'accepted';
  }

  function resolveThread(creatorId: string, state: 'accepted' | 'declined') {
    if (thread?.creatorId === creatorId && thread.state === 'request') thread.state = state;
  }

  const operations: Record<RelationshipOperation, (actorId: string, otherId: string) => void> = {
    sendRequest(actorId, otherId) {
      if (areFriends) return;
      requesterIds.add(actorId);
      pastRequesterIds.add(actorId);
      if (requesterIds.has(otherId)) createFriendship();
    },
    cancelRequest(actorId) {
      requesterIds.delete(actorId);
    },
    acceptRequest(_actorId, otherId) {
      if (requesterIds.has(otherId)) createFriendship();
    },
    declineRequest(_actorId, otherId) {
      if (pastRequesterIds.has(otherId)) declinedRequesterIds.add(otherId);
    },
    removeFriend() {
      areFriends = false;
    },
    blockUser(actorId) {
      blockerId = actorId;
      areFriends = false;
      requesterIds.clear();
    },
    unblockUser(actorId) {
      if (blockerId === actorId) blockerId = null;
    },
    sendMessage(actorId, otherId) {
      thread ??= { creatorId: actorId, state: areFriends ? 'accepted' : 'request' };
      if (thread.creatorId === otherId) thread.state = 'accepted';
    },
    acceptThread: (_actorId, otherId) => resolveThread(otherId, 'accepted'),
    declineThread: (_actorId, otherId) => resolveThread(otherId, 'declined'),
  };

  function getRelationship(viewerId: string, otherId: string) {
    if (areFriends) return 'friend';
    if (requesterIds.has(otherId) && !declinedRequesterIds.has(otherId)) return 'request_received';
    return requesterIds.has(viewerId) ? 'request_sent' : 'none';
  }

  function getThreadState(viewerId: string) {
    if (!thread) return null;
    if (thread.state === 'accepted') return 'accepted';
    if (thread.creatorId === viewerId) return 'request_sent';
    return thread.state === 'request' ? 'request_received' : null;
  }

  return {
    applyOperation(operation: RelationshipOperation, actorId: string, otherId: string) {
      const isAllowedDuringBlock = operation === 'unblockUser' || operation === 'declineRequest';
      if (blockerId === null || isAllowedDuringBlock) operations[operation](actorId, otherId);
    },
    getView: (viewerId: string, otherId: string) => ({
      relationship: blockerId ? null : getRelationship(viewerId, otherId),
      threadState: blockerId ? null : getThreadState(viewerId),
      hasPublicPost: blockerId === null,
      hasFriendsPost: areFriends,
      hasPresence: areFriends,
      hasLiveLocation: areFriends,
      hasTrace: areFriends,
    }),
  };
}
