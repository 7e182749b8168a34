import type { ComponentType } from 'react';

/** Apple supplies `fullName` on the first authorization only. */
export type AppleCredential = { identityToken: string; authorizationCode: string; fullName: string | null };

export type AppleSignInButtonProps = { height: number; onPress: () => void };

export type AppleSignIn = {
  /** Apple's own button, which its guidelines require. */
  Button: ComponentType<AppleSignInButtonProps>;
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
};
