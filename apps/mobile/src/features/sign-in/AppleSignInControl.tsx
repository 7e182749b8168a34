import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { useServices } from '../../data/services.ts';
import type { AppleSignIn } from '../../platform/apple-sign-in.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { sizes } from '../../ui/tokens.ts';
import { signInWithApple } from './sign-in-with-apple.ts';

const FAILURE_MESSAGE = 'Apple sign-in failed. Use e-mail or try again.';

const ERROR_MESSAGES = {
  UNKNOWN: FAILURE_MESSAGE,
  UNAUTHORIZED: FAILURE_MESSAGE,
  SERVICE_UNAVAILABLE: FAILURE_MESSAGE,
  NOT_IMPLEMENTED: 'Sign in with Apple isn’t available yet. Use your e-mail address.',
  FORBIDDEN: 'This account has been suspended.',
};

export function AppleSignInControl({ appleSignIn }: { appleSignIn: AppleSignIn }): ReactNode {
  const services = useServices();
  const signIn = useMutation({ mutationFn: () => signInWithApple(services, appleSignIn) });
  return (
    <>
      {signIn.isPending ? (
        // Apple's own button has no pending state.
        <Button label="Signing in" variant="secondary" isPending onPress={signIn.mutate} />
      ) : (
        <appleSignIn.Button height={sizes.button} onPress={() => signIn.mutate()} />
      )}
      <ErrorText message={signIn.error && getErrorMessage(signIn.error, ERROR_MESSAGES)} />
    </>
  );
}
