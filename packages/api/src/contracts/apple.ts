import { defineRoute, type } from '../schema.ts';
import { signInResultSchema } from './auth.ts';

const appleSignInRequestSchema = type({
  identityToken: 'string <= 8000',
  authorizationCode: '0 < string <= 1000',
  /** Apple supplies it on the first authorization only. */
  fullName: 'string | null',
});
export type AppleSignInRequest = typeof appleSignInRequestSchema.infer;

const NOT_CONFIGURED_ERROR = { message: 'Sign in with Apple is not configured' };

export const appleContract = {
  createNonce: defineRoute('POST', '/auth/apple/nonce', 'Create a single-use nonce for Sign in with Apple')
    .errors({ NOT_IMPLEMENTED: NOT_CONFIGURED_ERROR })
    .output(type({ nonce: 'string' })),

  signIn: defineRoute('POST', '/auth/apple', 'Sign in with Apple, creating the account on first use')
    .errors({
      UNAUTHORIZED: { message: 'identityToken, its nonce or authorizationCode is invalid' },
      FORBIDDEN: { message: 'account is suspended' },
      SERVICE_UNAVAILABLE: { message: 'a request to Apple failed' },
      NOT_IMPLEMENTED: NOT_CONFIGURED_ERROR,
    })
    .input(appleSignInRequestSchema)
    .output(signInResultSchema),
};
