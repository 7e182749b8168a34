import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import type { AppleCredential, AppleSignIn } from '../apple-sign-in.ts';
import { AppleSignInButton } from './AppleSignInButton.tsx';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    }
    // After the first authorization, `fullName` is an object whose members are all null.
    const hasName = fullName?.givenName || fullName?.familyName;
    return { identityToken, authorizationCode, fullName: hasName ? formatFullName(fullName) : null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const appleSignIn: AppleSignIn = { Button: AppleSignInButton, requestCredential };
