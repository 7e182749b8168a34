import { getClientAddress } from '../../infrastructure/client-address.ts';
import { publicProcedures } from '../../infrastructure/procedures.ts';
import { signInWithApple, startAppleSignIn } from './apple-sign-in.ts';

const procedures = publicProcedures.apple;

export const appleRouter = {
  createNonce: procedures.createNonce.handler(({ context }) =>
    startAppleSignIn(context, getClientAddress(context.request)),
  ),

  signIn: procedures.signIn.handler(({ context, input }) => signInWithApple(context, input)),
};
