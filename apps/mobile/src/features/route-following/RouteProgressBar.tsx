import { formatShortDistance, joinMeasurement } from '@streetglow/core/units';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, sizes, spacing, type ColorName } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useFollowedRoute } from './followed-route.ts';
import { useRouteProgress } from './route-progress.ts';
import type { RouteStatus } from './route-tracker.ts';
import { RouteMenu } from './RouteMenu.tsx';
import { useRouteActions } from './use-route-actions.ts';

type Appearance = { title: string; icon: LucideIcon; color: ColorName; background: ColorName };

const APPEARANCE_BY_STATUS: Record<RouteStatus, Appearance> = {
  approaching: { title: 'Join the route', icon: Route, color: 'followedRoute', background: 'surface' },
  on_route: { title: 'On route', icon: Route, color: 'followedRoute', background: 'surface' },
  off_route: { title: 'Off route', icon: RouteOff, color: 'danger', background: 'dangerSurface' },
  completed: { title: 'Route complete', icon: CircleCheck, color: 'success', background: 'successSurface' },
};

/** The status and the distance left, below the live map. It opens the route menu. */
export function RouteProgressBar(): ReactNode {
  const route = useFollowedRoute();
  const progress = useRouteProgress();
  const unitSystem = useUnitSystem();
  const routeActions = useRouteActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  useAnnouncement(progress && APPEARANCE_BY_STATUS[progress.status].title);
  if (!route || !progress) return null;

  const { title, icon, color, background } = APPEARANCE_BY_STATUS[progress.status];
  const remaining = progress.status === 'completed' ? null : formatShortDistance(progress.remainingMeters, unitSystem);
  const completedPercent = 100 * (1 - progress.remainingMeters / Math.max(1, route.lengthMeters));
  return (
    <>
      <Touchable
        aria-label={remaining ? `${title}, ${joinMeasurement(remaining)} left` : title}
        accessibilityHint="Changes or clears the route"
        onPress={() => setIsMenuVisible(true)}
        style={[styles.bar, { backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} color={color} size={18} />
        <Text
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.title}
        >
          {title}
        </Text>
        {remaining && <Numeral value={remaining.value} unit={`${remaining.unit} left`} size="sm" />}
        <Icon icon={Ellipsis} color="textSecondary" size={18} />
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${completedPercent}%`, backgroundColor: colors[color] }]} />
        </View>
      </Touchable>
      <RouteMenu isVisible={isMenuVisible} routeActions={routeActions} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: 3,
  },
  title: { flex: 1 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.border },
  fill: { height: 3 },
});
