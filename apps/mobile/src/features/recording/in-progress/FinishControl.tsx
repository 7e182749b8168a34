import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../../ui/ActionSheet.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useActivityPins } from '../../posts/post-queries.ts';
import type { Recording } from '../recording.ts';
import { useDiscardRecording, useFinishRecording } from '../use-recording-mutations.ts';
import { HoldToFinishButton } from './HoldToFinishButton.tsx';

type FinishControlProps = { recording: Recording; distanceMeters: number };

/** GPS noise alone can add this distance to a phone that has not moved. */
const MIN_DISTANCE_METERS = 10;

export function FinishControl({ recording: { activityId, type }, distanceMeters }: FinishControlProps): ReactNode {
  const finishMutation = useFinishRecording(activityId);
  const discardMutation = useDiscardRecording(activityId);
  const hasPosts = useActivityPins(activityId).length > 0;
  const [visibleSheet, setVisibleSheet] = useState<'confirmation' | 'noDistance' | null>(null);
  const hasDistance = distanceMeters >= MIN_DISTANCE_METERS;
  const closeSheet = (): void => setVisibleSheet(null);
  const discardActions = hasPosts
    ? [
        createDiscardAction(`Discard ${type}, keep its pins`, { shouldDeletePosts: false }),
        createDiscardAction(`Discard ${type} and its pins`, { shouldDeletePosts: true }),
      ]
    : [createDiscardAction(`Discard ${type}`, { shouldDeletePosts: false })];

  function confirmFinish(): void {
    closeSheet();
    finishMutation.mutate();
  }

  function createDiscardAction(label: string, options: { shouldDeletePosts: boolean }): SheetAction {
    return { label, icon: Trash, isDestructive: true, onPress: () => discardMutation.mutate(options) };
  }

  return (
    <>
      <HoldToFinishButton
        isPending={finishMutation.isPending}
        onHoldComplete={() => (hasDistance ? finishMutation.mutate() : setVisibleSheet('noDistance'))}
        onTap={() => setVisibleSheet(hasDistance ? 'confirmation' : 'noDistance')}
      />
      <Sheet
        isVisible={visibleSheet === 'confirmation'}
        title={`Finish your ${type}?`}
        onClose={closeSheet}
        footer={
          <>
            <Button label={`Finish ${type}`} icon={Flag} onPress={confirmFinish} />
            <Button label="Keep going" variant="secondary" onPress={closeSheet} />
          </>
        }
      >
        <Text color="textSecondary">Next time, hold the button to skip this.</Text>
      </Sheet>
      <ActionSheet
        isVisible={visibleSheet === 'noDistance'}
        title="No distance yet"
        message={`You haven’t moved far enough for this ${type} to have a route.`}
        actions={[
          ...discardActions,
          { label: 'Finish anyway', icon: Flag, onPress: () => finishMutation.mutate() },
          { label: 'Keep going', icon: Play, onPress: closeSheet },
        ]}
        onClose={closeSheet}
      />
    </>
  );
}
