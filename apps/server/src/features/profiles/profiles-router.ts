import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { getProfile, searchProfiles } from './profiles.ts';
import { listSharedTraces } from './shared-traces.ts';

const procedures = authenticatedProcedures.profiles;

export const profilesRouter = {
  search: procedures.search.handler(({ context, input }) => searchProfiles(context, context.userId, input.handle)),

  getProfile: procedures.getProfile.handler(({ context, input }) => getProfile(context, context.userId, input.userId)),

  listTraces: procedures.listTraces.handler(({ context: { database, userId }, input }) =>
    listSharedTraces(database, userId, input),
  ),
};
