import type {
  AppleCredential,
  AppleSignIn,
  AppleSignInButtonProps,
} from '@streetglow/mobile/platform/apple-sign-in.ts';
import { createElement, type ReactElement } from 'react';

export type FakeAppleSignIn = AppleSignIn & {
  receivedNonces: string[];
  /** Sets the result of `requestCredential`. Null, the default, means that the user cancels. */
  setCredential(result: AppleCredential | Error | null): void;
};

/** Renders a host element by name, so that this module loads without React Native. */
function FakeAppleButton({ onPress }: AppleSignInButtonProps): ReactElement {
  return createElement('View', { accessible: true, role: 'button', accessibilityLabel: 'Sign in with Apple', onPress });
}

export function createFakeAppleSignIn(): FakeAppleSignIn {
  const receivedNonces: string[] = [];
  let result: AppleCredential | Error | null = null;
  return {
    Button: FakeAppleButton,
    receivedNonces,
    async requestCredential(nonce) {
      receivedNonces.push(nonce);
      if (result instanceof Error) throw result;
      return result;
    },
    setCredential(nextResult) {
      result = nextResult;
    },
  };
}
