import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { listFriendLocations } from './live-locations.ts';
import { endLiveShare, updateLiveShare } from './live-shares.ts';

const procedures = authenticatedProcedures.live;

export const liveRouter = {
  updateShare: procedures.updateShare.handler(({ context, input }) =>
    updateLiveShare(context, { userId: context.userId, sessionId: context.sessionId }, input),
  ),

  endShare: procedures.endShare.handler(({ context, input }) => endLiveShare(context, context.userId, input.shareId)),

  listLocations: procedures.listLocations.handler(({ context }) => listFriendLocations(context, context.userId)),
};
