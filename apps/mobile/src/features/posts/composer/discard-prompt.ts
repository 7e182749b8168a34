import type { PostDraft } from '../post-draft.ts';

export function getDiscardPrompt({ isNew }: PostDraft): { title: string; message: string; confirmLabel: string } {
  return isNew
    ? { title: 'Discard this pin?', message: 'What you added to it will be lost.', confirmLabel: 'Discard pin' }
    : { title: 'Discard changes?', message: 'The pin stays as it was.', confirmLabel: 'Discard changes' };
}
