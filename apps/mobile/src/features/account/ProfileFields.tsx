import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../ui/TextField.tsx';
import type { ProfileForm } from './use-profile-form.ts';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const handleInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        {...form.nameField}
        label="Name"
        placeholder="Your name"
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <TextField
        {...form.handleField}
        ref={handleInputRef}
        label="Handle"
        placeholder="your_handle"
        hint="Friends find you by your handle."
        icon={AtSign}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
