import type { SharedTrace } from '@streetglow/api/contracts/profiles';
import { decodePolyline, encodePolyline } from '@streetglow/core/polyline';
import { formatDistance } from '@streetglow/core/units';
import { useLocalSearchParams } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnitSystem } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { getDateContext } from '../../ui/date-format.ts';
import { Header } from '../../ui/Header.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Statistic } from '../../ui/Statistic.tsx';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { Text } from '../../ui/Text.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { UnavailableState } from '../../ui/UnavailableState.tsx';
import { fitRegionToLines } from '../map/map-region.ts';
import { buildTraceOverlays } from '../map/trace-overlays.ts';
import { QueryErrorState } from '../query-status/QueryErrorState.tsx';
import { useRouteActions } from '../route-following/use-route-actions.ts';
import { useProfile, useSharedTraces } from './profile-queries.ts';
import { formatSharedTraceDay, getSharedTraceTitle } from './shared-trace-labels.ts';

const NO_OVERLAYS = [] as const;

export function SharedTraceScreen(): ReactNode {
  const { userId, activityId } = useLocalSearchParams<{ userId: string; activityId: string }>();
  const query = useSharedTraces(userId);
  const trace = query.data?.pages.flatMap((page) => page.traces).find((item) => item.activityId === activityId);

  if (trace) {
    return (
      <Screen isFullBleed header={<Header isFloating />} footer={<TraceFooter userId={userId} trace={trace} />}>
        <TraceMap trace={trace} />
        <StatusBarScrim />
      </Screen>
    );
  }
  if (query.isPending) return <TraceSkeleton />;
  return (
    <ScrollScreen header={<Header />}>
      {query.data ? (
        <UnavailableState
          icon={RouteOff}
          title="Route not available"
          message="It was deleted, or is no longer shared with you."
        />
      ) : (
        <QueryErrorState query={query} subject="this route" />
      )}
    </ScrollScreen>
  );
}

function TraceSkeleton(): ReactNode {
  const footer = (
    <>
      <Skeleton width="55%" height={28} />
      <Skeleton width="40%" />
      <Skeleton height={sizes.button} />
    </>
  );
  return (
    <Screen isFullBleed header={<Header isFloating />} footer={footer}>
      <LoadingState label="Loading this route" style={styles.mapSkeleton}>
        <Skeleton height="100%" radius={0} />
      </LoadingState>
    </Screen>
  );
}

function TraceMap({ trace }: { trace: SharedTrace }): ReactNode {
  const { MapView } = useUserServices().platform;
  const insets = useSafeAreaInsets();
  const lines = useMemo(() => trace.encodedLines.map(decodePolyline), [trace]);
  const polylines = useMemo(() => buildTraceOverlays('shared', lines), [lines]);
  const region = fitRegionToLines(lines);
  if (!region) return null;
  return (
    <MapView
      initialRegion={region}
      padding={{ top: insets.top + sizes.header, right: 0, bottom: 0, left: 0 }}
      isInteractive
      polylines={polylines}
      circles={NO_OVERLAYS}
      markers={NO_OVERLAYS}
    />
  );
}

function TraceFooter({ userId, trace }: { userId: string; trace: SharedTrace }): ReactNode {
  const owner = useProfile(userId).data;
  const day = formatSharedTraceDay(trace, getDateContext(useUserServices().platform));
  const distance = formatDistance(trace.visibleMeters, useUnitSystem(), 1);
  const { followRoute } = useRouteActions();

  function followTrace(): void {
    // Straight lines bridge the hidden stretches.
    followRoute(encodePolyline(trace.encodedLines.flatMap(decodePolyline)), trace.type);
  }

  return (
    <>
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {getSharedTraceTitle(trace)}
          </Text>
          <Text variant="callout" color="textSecondary" numberOfLines={2}>
            {owner ? `${owner.displayName} · ${day}` : day}
          </Text>
        </View>
        <Statistic label="Shared" size="md" {...distance} />
      </View>
      <Button label="Follow this route" icon={Navigation} onPress={followTrace} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  mapSkeleton: { flex: 1 },
  titles: { flex: 1, gap: 2 },
});
