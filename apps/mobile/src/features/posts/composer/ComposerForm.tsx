import { MAX_POST_CHARACTERS } from '@streetglow/api/contracts/posts';
import { countCharacters } from '@streetglow/api/schema';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useUserServices } from '../../../data/services.ts';
import { useLocalWrite } from '../../../data/use-local-write.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Header } from '../../../ui/Header.tsx';
import { ScrollScreen } from '../../../ui/ScrollScreen.tsx';
import { useShowToast } from '../../../ui/toast.ts';
import { applyHiddenCircles, hasDraftContent, isAudienceMissing } from '../post-draft.ts';
import { enqueuePost } from '../post-uploads.ts';
import { AudienceOptions } from './AudienceOptions.tsx';
import { getComposer, setComposer, updateDraft, type Composer } from './composer-state.ts';
import { ComposerPhoto } from './ComposerPhoto.tsx';
import { DiscardDraftDialog } from './DiscardDraftDialog.tsx';
import { FriendPickerSheet } from './FriendPickerSheet.tsx';
import { HiddenAreaSheet } from './HiddenAreaSheet.tsx';
import { LocationRow } from './LocationRow.tsx';
import { NoteField } from './NoteField.tsx';
import { isLocationChoiceRequired } from './post-route.ts';
import { usePostRoute } from './use-post-route.ts';

type ComposerSheet = 'friends' | 'hiddenArea' | 'discard';

function getTitle({ draft, isAtCurrentLocation }: Composer): string {
  if (!draft.isNew) return 'Edit pin';
  return isAtCurrentLocation ? 'Post here' : 'New pin';
}

export function ComposerForm({ composer }: { composer: Composer }): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { draft } = composer;
  const route = usePostRoute(draft.activityId);
  const { runWrite, errorMessage } = useLocalWrite();
  const [visibleSheet, setVisibleSheet] = useState<ComposerSheet | null>(null);
  const [shouldSubmitAfterChoice, setShouldSubmitAfterChoice] = useState(false);
  const isLocationUndecided = route !== null && isLocationChoiceRequired(draft, route);
  const canSubmit = route !== null && hasDraftContent(draft) && countCharacters(draft.text) <= MAX_POST_CHARACTERS;
  const closeSheet = (): void => setVisibleSheet(null);

  function openSheet(sheet: ComposerSheet, { shouldSubmit = false } = {}): void {
    Keyboard.dismiss();
    setShouldSubmitAfterChoice(shouldSubmit);
    setVisibleSheet(sheet);
  }

  function handleClose(): void {
    if (composer.hasChanges) openSheet('discard');
    else setComposer(services, null);
  }

  function handleSubmit(): void {
    if (isAudienceMissing(draft)) openSheet('friends');
    else if (isLocationUndecided) openSheet('hiddenArea', { shouldSubmit: true });
    else submitDraft();
  }

  function submitDraft(): void {
    // A choice in the sheet has changed the draft since this render.
    const currentDraft = getComposer(services)?.draft;
    if (!currentDraft || !route) return;
    if (!runWrite(() => enqueuePost(services, applyHiddenCircles(currentDraft, route.circles)))) return;

    const { connectivity, haptics } = services.platform;
    haptics.triggerHaptic('success');
    showToast({ message: connectivity.isOnline() ? 'Pin saved' : 'Pin saved on device' });
    setComposer(services, null);
  }

  const submitButton = (
    <Button label={draft.isNew ? 'Post' : 'Save'} size="small" isDisabled={!canSubmit} onPress={handleSubmit} />
  );
  return (
    <ScrollScreen
      header={
        <Header title={getTitle(composer)} leading="close" onLeadingPress={handleClose} trailing={submitButton} />
      }
      footer={errorMessage && <ErrorText message={errorMessage} />}
    >
      {isLocationUndecided && (
        <Banner
          icon={EyeOff}
          message="This spot is hidden"
          action={{ label: 'Options', onPress: () => openSheet('hiddenArea') }}
        />
      )}
      <ComposerPhoto draft={draft} />
      <NoteField text={draft.text} onChangeText={(text) => updateDraft(services, { text })} />
      <AudienceOptions draft={draft} onPickFriends={() => openSheet('friends')} />
      {route && <LocationRow composer={composer} route={route} />}
      <FriendPickerSheet
        isVisible={visibleSheet === 'friends'}
        selectedIds={draft.audienceIds}
        onChange={(audienceIds) => updateDraft(services, { audienceIds })}
        onClose={closeSheet}
      />
      {route && (
        <HiddenAreaSheet
          isVisible={visibleSheet === 'hiddenArea'}
          draft={draft}
          route={route}
          onChosen={() => shouldSubmitAfterChoice && submitDraft()}
          onClose={closeSheet}
        />
      )}
      <DiscardDraftDialog
        composer={composer}
        isVisible={visibleSheet === 'discard'}
        onVisibilityChange={(isVisible) => (isVisible ? openSheet('discard') : closeSheet())}
      />
    </ScrollScreen>
  );
}
