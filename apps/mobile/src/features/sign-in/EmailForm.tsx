import { emailSchema } from '@streetglow/api/contracts/auth';
import { ArkErrors } from 'arktype';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { getErrorCode } from '../../data/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { getSendCodeErrorMessage, INVALID_EMAIL_MESSAGE, signInEmailAtom, useSendCode } from './use-send-code.ts';

export function EmailForm(): ReactNode {
  const [emailText, setEmailText] = useState('');
  const [validationError, setValidationError] = useState<string | null>(null);
  const setSignInEmail = useSetAtom(signInEmailAtom);
  const sendCode = useSendCode();

  function openCodeScreen(email: string): void {
    setSignInEmail(email);
    router.navigate('/sign-in/code');
  }

  function changeEmail(text: string): void {
    setEmailText(text);
    setValidationError(null);
    sendCode.reset();
  }

  function submitEmail(): void {
    const email = emailSchema(emailText);
    if (email instanceof ArkErrors) {
      setValidationError(INVALID_EMAIL_MESSAGE);
    } else if (!sendCode.isPending) {
      sendCode.mutate(email, { onSuccess: () => openCodeScreen(email) });
    }
  }

  return (
    <>
      <TextField
        label="E-mail address"
        isLabelHidden
        icon={Mail}
        value={emailText}
        error={validationError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <ErrorText message={sendCode.error && getSendCodeErrorMessage(sendCode.error)} />
      {sendCode.isError && getErrorCode(sendCode.error) === 'TOO_MANY_REQUESTS' ? (
        <Button label="I already have a code" onPress={() => openCodeScreen(sendCode.variables)} />
      ) : (
        <Button label="Send me a code" isPending={sendCode.isPending} onPress={submitEmail} />
      )}
    </>
  );
}
