import { displayNameSchema, handleSchema, MAX_DISPLAY_NAME_CHARACTERS } from '@streetglow/api/contracts/account';
import { useMutation } from '@tanstack/react-query';
import { ArkErrors } from 'arktype';
import { useState } from 'react';
import { storeAccount, useAccount } from '../../data/account.ts';
import { getErrorCode, getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { suggestHandle } from './suggest-handle.ts';

type FieldState = { value: string; error: string | null; onChangeText: (text: string) => void };

export type ProfileForm = {
  nameField: FieldState;
  handleField: FieldState;
  /** An error that concerns neither field. */
  submitError: string | null;
  isPending: boolean;
  isSaved: boolean;
  submitForm: () => void;
};

function validateName(displayName: string): string | null {
  if (displayName.trim() === '') return 'Enter your name.';
  return displayNameSchema(displayName) instanceof ArkErrors
    ? `Use at most ${MAX_DISPLAY_NAME_CHARACTERS} characters.`
    : null;
}

function validateHandle(handle: string): string | null {
  return handleSchema(handle) instanceof ArkErrors ? 'Use 3 to 20 letters (a–z), numbers or underscores.' : null;
}

/** Until the account has a handle or the user types one, the handle follows the name. */
export function useProfileForm(): ProfileForm {
  const services = useUserServices();
  const account = useAccount();
  const [displayName, setDisplayName] = useState(account.displayName ?? '');
  const [typedHandle, setTypedHandle] = useState(account.handle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const handle = typedHandle ?? suggestHandle(displayName);
  const nameError = validateName(displayName);
  const handleError = validateHandle(handle);

  const saveProfile = useMutation({
    async mutationFn() {
      storeAccount(services, await services.api.account.updateProfile({ displayName, handle }));
    },
  });
  const isHandleTaken = getErrorCode(saveProfile.error) === 'CONFLICT';
  const conflictError = isHandleTaken ? 'That handle is taken. Try another.' : null;

  return {
    nameField: {
      value: displayName,
      error: isSubmitted ? nameError : null,
      onChangeText(text) {
        setDisplayName(text);
        saveProfile.reset();
      },
    },
    handleField: {
      value: handle,
      error: isSubmitted ? (handleError ?? conflictError) : null,
      onChangeText(text) {
        setTypedHandle(text.replace(/^@/, ''));
        saveProfile.reset();
      },
    },
    submitError: saveProfile.error && !isHandleTaken ? getErrorMessage(saveProfile.error) : null,
    isPending: saveProfile.isPending,
    isSaved: saveProfile.isSuccess,
    submitForm() {
      setIsSubmitted(true);
      if (!nameError && !handleError) saveProfile.mutate();
    },
  };
}
