import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { atom } from 'jotai';
import { getErrorMessage } from '../../data/errors.ts';
import { useServices } from '../../data/services.ts';

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

/** The address that awaits its code. It is no route parameter, so that a link cannot choose the account. */
export const signInEmailAtom = atom<string | null>(null);

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const { publicApi } = useServices();
  return useMutation({ mutationFn: (email: string) => publicApi.auth.sendCode({ email }) });
}

export function getSendCodeErrorMessage(error: Error): string {
  return getErrorMessage(error, {
    BAD_REQUEST: INVALID_EMAIL_MESSAGE,
    TOO_MANY_REQUESTS: 'Too many codes requested. Try again in an hour.',
    SERVICE_UNAVAILABLE: 'We couldn’t send the e-mail. Try again in a moment.',
  });
}
