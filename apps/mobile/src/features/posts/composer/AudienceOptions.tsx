import type { PostVisibility } from '@streetglow/core/privacy';
import type { ReactNode } from 'react';
import { useUserServices } from '../../../data/services.ts';
import { OptionRow } from '../../../ui/OptionRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import { Section } from '../../../ui/Section.tsx';
import { POST_VISIBILITY_OPTIONS } from '../../privacy/post-visibility-options.ts';
import { useIsRecording } from '../../recording/recording-state.ts';
import type { PostDraft } from '../post-draft.ts';
import { updateDraft } from './composer-state.ts';

function describeAudience({ visibility, audienceIds, isNew }: PostDraft, isRecording: boolean): string | undefined {
  if (visibility === 'everyone' && isNew && isRecording) return 'Anyone can tell you’re here right now';
  if (visibility !== 'selected') return undefined;
  if (audienceIds.length === 0) return 'Pick at least one friend';
  return audienceIds.length === 1 ? '1 friend · Tap to change' : `${audienceIds.length} friends · Tap to change`;
}

export function AudienceOptions({ draft, onPickFriends }: { draft: PostDraft; onPickFriends: () => void }): ReactNode {
  const services = useUserServices();
  const isRecording = useIsRecording();

  function selectVisibility(visibility: PostVisibility): void {
    updateDraft(services, { visibility });
    if (visibility === 'selected') onPickFriends();
  }

  return (
    <Section title="Who can see it">
      <RowGroup role="radiogroup" aria-label="Audience">
        {Object.values(POST_VISIBILITY_OPTIONS).map(({ value, label, icon }) => (
          <OptionRow
            key={value}
            icon={icon}
            title={label}
            subtitle={value === draft.visibility ? describeAudience(draft, isRecording) : undefined}
            isSelected={value === draft.visibility}
            hasChevron={value === 'selected'}
            onPress={() => selectVisibility(value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
