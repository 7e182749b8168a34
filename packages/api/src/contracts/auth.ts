import { defineRoute, type } from '../schema.ts';
import { accountSchema } from './account.ts';

export const SIGN_IN_CODE_LENGTH = 6;

// arktype's `string.email` rejects apostrophes and international domains, which real addresses have.
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]{1,64}@[\p{L}\p{M}\d-]{1,63}(?:\.[\p{L}\p{M}\d-]{1,63}){1,8}$/u;

/** Addresses ignore letter case and surrounding spaces. */
export const emailSchema = type('string.trim')
  .to('string.lower')
  .narrow((email, context) => EMAIL_PATTERN.test(email) || context.mustBe('an e-mail address'));

const tokenSchema = type('string <= 1000');

const sessionTokensSchema = type({ sessionToken: tokenSchema, refreshToken: tokenSchema });
export type SessionTokens = typeof sessionTokensSchema.infer;

export const signInResultSchema = type({ tokens: sessionTokensSchema, account: accountSchema });
export type SignInResult = typeof signInResultSchema.infer;

export const authContract = {
  sendCode: defineRoute('POST', '/auth/send-code', 'E-mail a one-time sign-in code').input(
    type({ email: emailSchema }),
  ),

  verifyCode: defineRoute('POST', '/auth/verify-code', 'Sign in with a code, creating the account on first use')
    .errors({
      UNAUTHORIZED: { message: 'code is invalid or expired' },
      FORBIDDEN: { message: 'account is suspended' },
    })
    .input(type({ email: emailSchema, code: type('string.digits').exactlyLength(SIGN_IN_CODE_LENGTH) }))
    .output(signInResultSchema),

  refreshSession: defineRoute('POST', '/auth/refresh', 'Exchange a refresh token for new tokens')
    .errors({
      UNAUTHORIZED: { message: 'refreshToken is invalid, expired or revoked' },
      GONE: { message: 'account was deleted' },
    })
    .input(type({ refreshToken: tokenSchema }))
    .output(sessionTokensSchema),

  signOut: defineRoute('POST', '/auth/sign-out', 'Revoke the session of a refresh token').input(
    type({ refreshToken: tokenSchema }),
  ),
};
