import type { Activity } from '@streetglow/api/contracts/activities';
import { decodePolyline } from '@streetglow/core/polyline';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUserServices } from '../../data/services.ts';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing, traceStyles } from '../../ui/tokens.ts';
import { fitRegionToLines } from '../map/map-region.ts';
import { buildLineOverlays, buildTraceOverlays } from '../map/trace-overlays.ts';
import { NO_CIRCLES } from '../map/zone-overlays.tsx';
import { useActivityPinMarkers } from '../posts/use-pin-markers.tsx';
import { createEndpointMarkers } from './endpoint-markers.tsx';
import { useRouteDetails } from './use-route-details.ts';

type RouteMapProps = { activity: Activity; isInteractive: boolean; legendBottom: number };

/** Translucent, because the preview does not tell visible parts from hidden ones. */
const PREVIEW_STYLE = { color: `${colors.ownTrace}80`, width: traceStyles.own.width };

/** Keeps the route between the header's buttons, which float over the Summary's map. */
const HERO_WIDTH_FACTOR = 1.65;

/** The owner's view of a route. It fills its parent. */
export function RouteMap({ activity, isInteractive, legendBottom }: RouteMapProps): ReactNode {
  const { MapView } = useUserServices().platform;
  const insets = useSafeAreaInsets();
  const routeDetails = useRouteDetails(activity).data;
  const previewLines = useMemo(() => activity.routePreview.map(decodePolyline), [activity.routePreview]);
  const polylines = useMemo(
    () =>
      routeDetails
        ? buildTraceOverlays('route', routeDetails.visibleLines, routeDetails.hiddenLines)
        : buildLineOverlays('preview', previewLines, PREVIEW_STYLE),
    [routeDetails, previewLines],
  );
  const pinMarkers = useActivityPinMarkers(activity.id);
  const region = fitRegionToLines(previewLines);
  if (!region) return null;

  const hasHiddenParts = routeDetails !== undefined && routeDetails.hiddenLines.length > 0;
  return (
    <>
      <MapView
        initialRegion={isInteractive ? region : { ...region, lonDelta: region.lonDelta * HERO_WIDTH_FACTOR }}
        padding={{ top: insets.top + spacing.sm, right: 0, bottom: legendBottom + spacing.xl, left: 0 }}
        isInteractive={isInteractive}
        polylines={polylines}
        circles={NO_CIRCLES}
        markers={[...createEndpointMarkers(previewLines), ...pinMarkers]}
      />

      {hasHiddenParts && (
        <View style={[styles.legend, { bottom: legendBottom }]}>
          <View style={styles.legendLine} />
          <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            Only you see this
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The map's attribution occupies the bottom left corner.
  legend: {
    position: 'absolute',
    right: spacing.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  legendLine: { width: 16, height: 4, borderRadius: radii.full, backgroundColor: colors.hiddenTrace },
});
