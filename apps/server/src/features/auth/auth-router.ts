import { getClientAddress } from '../../infrastructure/client-address.ts';
import { publicProcedures } from '../../infrastructure/procedures.ts';
import { verifyToken } from '../../infrastructure/tokens.ts';
import { findOrCreateUser } from '../account/users.ts';
import { isTokenOfDeletedAccount } from '../account-deletion/account-deletion.ts';
import { refreshSession, revokeSession, signInUser } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes.ts';

const procedures = publicProcedures.auth;

export const authRouter = {
  sendCode: procedures.sendCode.handler(({ context, input }) =>
    sendSignInCode(context, input.email, getClientAddress(context.request)),
  ),

  verifyCode: procedures.verifyCode.handler(async ({ context, input, errors }) => {
    const isCodeValid = await consumeSignInCode(context, input.email, input.code);
    if (!isCodeValid) throw errors.UNAUTHORIZED();
    return signInUser(context, await findOrCreateUser(context, input.email));
  }),

  refreshSession: procedures.refreshSession.handler(async ({ context, input, errors }) => {
    const tokens = await refreshSession(context, input.refreshToken);
    if (tokens) return tokens;
    const isAccountDeleted = await isTokenOfDeletedAccount(context, input.refreshToken);
    throw isAccountDeleted ? errors.GONE() : errors.UNAUTHORIZED();
  }),

  signOut: procedures.signOut.handler(async ({ context, input }) => {
    const claims = await verifyToken(context, 'refresh', input.refreshToken);
    if (claims) await revokeSession(context, claims);
  }),
};
