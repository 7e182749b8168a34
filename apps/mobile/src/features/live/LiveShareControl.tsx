import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useRemoteConfig } from '../../data/remote-config.ts';
import { useUserServices } from '../../data/services.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, tones } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { GpsStatus } from '../recording/gps-status.ts';
import { getLiveShareStatus } from './live-share-status.ts';
import { beginLiveShare, endLiveShare, liveShareAtom } from './live-share.ts';
import { LiveShareSwitch } from './LiveShareSwitch.tsx';
import { sendLiveUpdate } from './send-live-update.ts';

type LiveShareControlProps = { activityId: string; gpsStatus: GpsStatus };

const PILL_HEIGHT = 32;
const TOUCH_INSET = (sizes.touchTarget - PILL_HEIGHT) / 2;

/** The live-share status during a recording. The switch is in a sheet, so one accidental press changes nothing. */
export function LiveShareControl({ activityId, gpsStatus }: LiveShareControlProps): ReactNode {
  const services = useUserServices();
  const share = useAtomValue(liveShareAtom);
  const isEnabled = useRemoteConfig().live_share_enabled;
  const { label, tone, description } = getLiveShareStatus(share, gpsStatus, useIsOnline());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isEnabled && !share) return null;

  const { backgroundColor } = tones[tone];
  const color = share ? tones[tone].color : 'text';
  const borderColor = share ? colors[color] : colors.border;

  function handleSwitchChange(isOn: boolean): void {
    if (isOn) beginLiveShare(services, activityId);
    else endLiveShare(services);
    sendLiveUpdate(services).catch(logBackgroundError);
  }

  return (
    <>
      <Touchable aria-label={`Live location: ${label}`} onPress={() => setIsSheetVisible(true)} style={styles.button}>
        <View style={[styles.pill, { backgroundColor, borderColor }]}>
          <Icon icon={Radio} color={color} size={16} />
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
            {label}
          </Text>
          <Icon icon={ChevronDown} color={color} size={14} />
        </View>
      </Touchable>
      <Sheet isVisible={isSheetVisible} title="Live location" onClose={() => setIsSheetVisible(false)}>
        <LiveShareSwitch isOn={share !== null} onChange={handleSwitchChange} />
        <View role="status" style={[styles.description, { backgroundColor }]}>
          <Text variant="callout">{description}</Text>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingVertical: TOUCH_INSET, marginVertical: -TOUCH_INSET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: PILL_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  description: { padding: spacing.lg, borderRadius: radii.card },
});
