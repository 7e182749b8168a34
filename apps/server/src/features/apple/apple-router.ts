import { publicProcedures } from '../../infrastructure/procedures.ts';
import { signInWithApple, startAppleSignIn } from './apple-sign-in.ts';

const procedures = publicProcedures.apple;

export const appleRouter = {
  createNonce: procedures.createNonce.handler(({ context }) => startAppleSignIn(context, context.request.ip)),

  signIn: procedures.signIn.handler(({ context, input }) => signInWithApple(context, input)),
};
