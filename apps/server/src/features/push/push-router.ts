import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { registerDeviceToken } from './device-tokens.ts';

export const pushRouter = {
  registerDeviceToken: authenticatedProcedures.push.registerDeviceToken.handler(({ context, input }) =>
    registerDeviceToken(context.database, context.sessionId, input),
  ),
};
