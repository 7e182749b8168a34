import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/services.ts';
import { Button } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import type { RecordingWarning, SensorAccess } from './recording-warnings.ts';
import { createResolutionAction } from './warning-actions.ts';

type WarningListProps = {
  warnings: RecordingWarning[];
  access: SensorAccess;
  /** Shows one warning at a time. Closing its explanation dismisses it, unless it is critical. */
  isSequential: boolean;
};

/** One line per warning. Each opens a sheet with the explanation and the resolution, until the warning is resolved. */
export function WarningList({ warnings, access, isSequential }: WarningListProps): ReactNode {
  const services = useServices();
  const [openWarning, setOpenWarning] = useState<RecordingWarning | null>(null);
  const [dismissedWarnings, setDismissedWarnings] = useState<RecordingWarning[]>([]);
  if (openWarning && !warnings.includes(openWarning)) setOpenWarning(null);
  const resolutionAction = openWarning && createResolutionAction(services, access, openWarning);
  const activeWarnings = warnings.filter((warning) => warning.isCritical || !dismissedWarnings.includes(warning));
  const visibleWarnings = isSequential ? activeWarnings.slice(0, 1) : warnings;

  function closeSheet(): void {
    if (openWarning) setDismissedWarnings([...dismissedWarnings, openWarning]);
    setOpenWarning(null);
  }

  const buttons = (
    <>
      {resolutionAction && <Button {...resolutionAction} />}
      <Button label={resolutionAction ? 'Not now' : 'OK'} variant="secondary" onPress={closeSheet} />
    </>
  );
  return (
    <View style={styles.list}>
      {visibleWarnings.map((warning) => (
        <WarningButton key={warning.title} warning={warning} onPress={() => setOpenWarning(warning)} />
      ))}
      <Sheet isVisible={openWarning !== null} title={openWarning?.title ?? ''} onClose={closeSheet} footer={buttons}>
        <Text color="textSecondary">{openWarning?.message}</Text>
      </Sheet>
    </View>
  );
}

function WarningButton({ warning, onPress }: { warning: RecordingWarning; onPress: () => void }): ReactNode {
  const color = warning.isCritical ? 'danger' : 'warning';
  useAnnouncement(warning.title);
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon icon={TriangleAlert} color={color} size={16} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.title}>
          {warning.title}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves the map provider's attribution visible.
  list: { alignItems: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.xxl, pointerEvents: 'box-none' },
  touchTarget: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.compactControl) / 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.compactControl,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 1 },
});
