import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocalData } from '../../data/local-data.ts';
import { useServices } from '../../data/services.ts';
import { colors, radii, spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';
import { findLocationBlocker, type SensorAccess } from './recording-warnings.ts';
import { createRemedyAction } from './sensor-access.ts';
import { StartBlocker } from './StartBlocker.tsx';
import { StartControls } from './StartControls.tsx';

type ReadyPanelProps = { access: SensorAccess | null };

/** The panel covers this much of the map, which shows behind its rounded corners. */
export const READY_PANEL_OVERLAP = radii.sheet;

export function ReadyPanel({ access }: ReadyPanelProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, isSmallScreen && styles.smallContent]}
    >
      <ReadyPanelContent access={access} />
    </ScrollView>
  );
}

function ReadyPanelContent({ access }: ReadyPanelProps): ReactNode {
  const services = useServices();
  const unsavedActivity = useLocalData('activities', findUnsavedActivity);
  if (unsavedActivity?.state === 'finished') {
    return (
      <StartBlocker
        icon={Flag}
        title="Your last activity isn’t saved"
        message="Save or discard it before you start a new one."
        action={{ label: 'Review activity', onPress: () => router.push(`/activity/${unsavedActivity.id}`) }}
      />
    );
  }

  const blocker = access && findLocationBlocker(access);
  if (!blocker) return <StartControls />;
  return (
    <StartBlocker
      icon={blocker.remedy === 'location' ? MapPin : MapPinOff}
      title={blocker.title}
      message={blocker.message}
      action={createRemedyAction(services, access, blocker)}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    marginTop: -READY_PANEL_OVERLAP,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: { gap: spacing.lg, padding: spacing.screenMargin },
  smallContent: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
