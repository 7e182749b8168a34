import type { Activity } from '@streetglow/api/contracts/activities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useShowToast } from '../../ui/toast.ts';
import { spacing } from '../../ui/tokens.ts';
import { saveActivity } from '../activities/activity-actions.ts';
import { ACTIVITY_TYPE_LABELS } from '../activities/activity-labels.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';

type SummaryFooterProps = { activity: Activity; isSaved: boolean; onDiscard: () => void };

/** The actions of an activity that was unsaved when its Summary opened. */
export function SummaryFooter({ activity, isSaved, onDiscard }: SummaryFooterProps): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { runWrite, errorMessage } = useLocalWrite();

  function saveToHistory(): void {
    if (!runWrite(() => saveActivity(services, activity.id))) return;
    showToast({ message: `${ACTIVITY_TYPE_LABELS[activity.type]} added to your history`, tone: 'success' });
  }

  if (isSaved) return <Button label="Done" onPress={navigateBack} />;
  return (
    <>
      <ErrorText message={errorMessage} />
      <View style={styles.buttons}>
        <Button label="Discard" variant="destructiveSecondary" onPress={onDiscard} />
        <Button label="Save" onPress={saveToHistory} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  saveButton: { flex: 1 },
});
