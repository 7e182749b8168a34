import type { AppleSignIn, AppleSignInButtonProps } from '@streetglow/mobile/platform/apple-sign-in.ts';
import type { ReactElement } from 'react';
import { fetchAppleCredential } from '../preview-client.ts';
import { showSystemSheet } from '../system-ui/system-sheet.tsx';

function AppleButton({ height, onPress }: AppleSignInButtonProps): ReactElement {
  return (
    <button type="button" className="apple-button" style={{ height }} onClick={() => onPress()}>
      Sign in with Apple
    </button>
  );
}

export function createBrowserAppleSignIn(appleUserId: string): AppleSignIn {
  return {
    Button: AppleButton,
    async requestCredential(nonce) {
      const isConfirmed = await showSystemSheet({
        name: 'Apple Account',
        title: 'Apple Account',
        message: 'Sign in to Streetglow with this phone’s simulated Apple Account?',
        confirmLabel: 'Continue',
      });
      return isConfirmed ? fetchAppleCredential({ appleUserId, nonce }) : null;
    },
  };
}
