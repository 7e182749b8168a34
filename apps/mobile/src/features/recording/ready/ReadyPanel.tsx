import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalData } from '../../../data/local-data.ts';
import { useServices } from '../../../data/services.ts';
import { spacing } from '../../../ui/tokens.ts';
import { useIsSmallScreen } from '../../../ui/use-is-small-screen.ts';
import { findUnsavedActivity } from '../../activities/local-activities.ts';
import { DockedPanel } from '../../map/DockedPanel.tsx';
import { findLocationBlocker, type SensorAccess } from '../warnings/recording-warnings.ts';
import { createResolutionAction } from '../warnings/warning-actions.ts';
import { StartBlocker } from './StartBlocker.tsx';
import { StartControls } from './StartControls.tsx';

type ReadyPanelProps = { access: SensorAccess | null };

export function ReadyPanel({ access }: ReadyPanelProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  return (
    <DockedPanel contentStyle={[styles.content, isSmallScreen && styles.smallContent]}>
      <ReadyPanelContent access={access} />
    </DockedPanel>
  );
}

function ReadyPanelContent({ access }: ReadyPanelProps): ReactNode {
  const services = useServices();
  const unsavedActivity = useLocalData('activities', findUnsavedActivity);
  if (unsavedActivity?.state === 'finished') {
    return (
      <StartBlocker
        icon={Flag}
        tone="accent"
        title="Your last activity isn’t saved"
        message="Save or discard it before you start a new one."
        action={{ label: 'Review activity', onPress: () => router.push(`/activity/${unsavedActivity.id}`) }}
      />
    );
  }

  const blocker = access && findLocationBlocker(access);
  if (!blocker) return <StartControls />;
  const isPermissionUndetermined = blocker.resolution === 'location';
  return (
    <StartBlocker
      icon={isPermissionUndetermined ? LocateFixed : LocateOff}
      tone={isPermissionUndetermined ? 'accent' : 'warning'}
      title={blocker.title}
      message={blocker.message}
      action={createResolutionAction(services, access, blocker)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.screenMargin },
  smallContent: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
