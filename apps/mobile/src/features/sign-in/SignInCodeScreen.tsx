import { SIGN_IN_CODE_LENGTH } from '@streetglow/api/contracts/auth';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { useServices } from '../../data/services.ts';
import { beginSession } from '../../data/session.ts';
import { Button } from '../../ui/Button.tsx';
import { Header } from '../../ui/Header.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { CodeField } from './CodeField.tsx';
import { ResendCodeButton } from './ResendCodeButton.tsx';
import { signInEmailAtom } from './use-send-code.ts';

const ERROR_MESSAGES = {
  UNAUTHORIZED: 'Code invalid or expired',
  FORBIDDEN: 'This account has been suspended.',
  TOO_MANY_REQUESTS: 'Too many attempts. Try again later.',
};

export function SignInCodeScreen(): ReactNode {
  const email = useAtomValue(signInEmailAtom);
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    async mutationFn(completeCode: string) {
      await beginSession(services, await services.publicApi.auth.verifyCode({ email, code: completeCode }));
    },
  });

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(newCode);
  }

  function handleCodeSent(): void {
    changeCode('');
    showToast({ message: 'New code sent' });
  }

  const continueButton = (
    <Button
      label="Continue"
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isPending={signIn.isPending}
      onPress={() => signIn.mutate(code)}
    />
  );
  return (
    <ScrollScreen header={<Header />} footer={continueButton}>
      <ScreenTitle>Check your e-mail</ScreenTitle>
      <Text color="textSecondary">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10&nbsp;minutes.
      </Text>
      <CodeField
        code={code}
        error={signIn.error && getErrorMessage(signIn.error, ERROR_MESSAGES)}
        onChange={changeCode}
      />
      <ResendCodeButton email={email} onSent={handleCodeSent} />
    </ScrollScreen>
  );
}
