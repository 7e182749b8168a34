import type { Activity } from '@streetglow/api/contracts/activities';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { setActivityTitle } from './activity-actions.ts';
import { getActivityTitle } from './activity-labels.ts';
import { findTitleError, normalizeTitle } from './title-input.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';

type TitleSheetProps = { activity: Activity; isVisible: boolean; onClose: () => void };

export function TitleSheet({ activity, isVisible, onClose }: TitleSheetProps): ReactNode {
  const services = useUserServices();
  const { runWrite, errorMessage, clearError } = useLocalWrite();
  const [draft, setDraft] = useState<string | null>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const text = draft ?? activity.title ?? '';
  const title = normalizeTitle(text);
  const titleError = findTitleError(title);
  const hasChanges = draft !== null && title !== activity.title;

  function closeSheet(): void {
    setDraft(null);
    setIsConfirmingClose(false);
    clearError();
    onClose();
  }

  function saveTitle(): void {
    if (titleError) return;
    if (!hasChanges || runWrite(() => setActivityTitle(services, activity.id, title))) closeSheet();
  }

  const buttons = (
    <>
      <Button label="Save title" isDisabled={titleError !== null} onPress={saveTitle} />
      {isConfirmingClose && <Button label="Discard changes" variant="destructiveSecondary" onPress={closeSheet} />}
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={isConfirmingClose ? 'Save this title?' : 'Edit title'}
      onClose={hasChanges ? () => setIsConfirmingClose(true) : closeSheet}
      footer={buttons}
    >
      <TextField
        label="Title"
        value={text}
        placeholder={getActivityTitle({ ...activity, title: null })}
        error={titleError ?? errorMessage}
        autoFocus
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
