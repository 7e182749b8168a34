import type { Coordinate } from '@streetglow/core/geometry';
import { isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import { simplifyLine } from '@streetglow/core/polyline';
import { buildHiddenLines, buildTraceLines } from '@streetglow/core/trimming';
import { formatDistance } from '@streetglow/core/units';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../../data/account.ts';
import { useUserServices } from '../../../data/services.ts';
import type { MapPolyline } from '../../../platform/map.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { ScreenFooter } from '../../../ui/ScreenFooter.tsx';
import { SliderRow } from '../../../ui/SliderRow.tsx';
import { mapColors, spacing } from '../../../ui/tokens.ts';
import { createSelectionMarker } from '../../map/map-markers.tsx';
import { fitRegionToLines } from '../../map/map-region.ts';
import { buildTraceOverlays } from '../../map/trace-overlays.ts';
import { NO_CIRCLES } from '../../map/zone-overlays.tsx';
import { getGpsStatus } from '../../recording/gps-status.ts';
import { useRecording } from '../../recording/recording-state.ts';
import type { PostDraft } from '../post-draft.ts';
import { moveDraft } from './composer-state.ts';
import { findNearestPoint, type PostRoute } from './post-route.ts';

const LINE_TOLERANCE_METERS = 3;
const SLIDER_STEP_COUNT = 200;

function buildRouteOverlays(route: PostRoute): MapPolyline[] {
  const simplifyLines = (lines: Coordinate[][]): Coordinate[][] =>
    lines.map((line) => simplifyLine(line, LINE_TOLERANCE_METERS));
  const visibleLines = simplifyLines(buildTraceLines(route, route.visibleRanges));
  return buildTraceOverlays('route', visibleLines, simplifyLines(buildHiddenLines(route, route.visibleRanges)));
}

/** Snaps a draft to the route point that is nearest to a tap, or at a distance chosen with the slider. */
export function LocationPicker({ draft, route }: { draft: PostDraft; route: PostRoute }): ReactNode {
  const services = useUserServices();
  const { MapView } = services.platform;
  const { routePoints } = route;
  const unitSystem = useUnitSystem();
  const [point, setPoint] = useState(() => findNearestPoint(routePoints, draft));
  const polylines = useMemo(() => buildRouteOverlays(route), [route]);
  const region = useMemo(() => fitRegionToLines([routePoints]), [routePoints]);
  const lastPoint = routePoints.at(-1);
  if (!point || !region || !lastPoint) return null;

  function confirmPosition(position: Coordinate, isAtCurrentLocation: boolean): void {
    moveDraft(services, position, { isAtCurrentLocation });
    navigateBack();
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          initialRegion={region}
          isInteractive
          circles={NO_CIRCLES}
          polylines={polylines}
          markers={[createSelectionMarker(point, 'Pin location')]}
          onPress={(position) => setPoint(findNearestPoint(routePoints, position))}
        />
        {isInsideHiddenCircle(point, route.circles) && (
          <Banner icon={EyeOff} message="This spot is hidden" style={styles.banner} />
        )}
        <CurrentLocationButton draft={draft} onPress={(position) => confirmPosition(position, true)} />
      </View>
      <ScreenFooter>
        <SliderRow
          label="Along your route"
          value={point.distanceMeters}
          min={0}
          max={lastPoint.distanceMeters}
          step={lastPoint.distanceMeters / SLIDER_STEP_COUNT}
          unit={formatDistance(0, unitSystem).unit}
          formatValue={(meters) => formatDistance(meters, unitSystem).value}
          onChange={(meters) =>
            setPoint(routePoints.find(({ distanceMeters }) => distanceMeters >= meters) ?? lastPoint)
          }
        />
        <Button label="Use this point" onPress={() => confirmPosition(point, false)} />
      </ScreenFooter>
    </>
  );
}

function CurrentLocationButton({
  draft,
  onPress,
}: {
  draft: PostDraft;
  onPress: (position: Coordinate) => void;
}): ReactNode {
  const { clock } = useUserServices().platform;
  const recording = useRecording();
  const lastFix = recording?.activityId === draft.activityId ? recording.lastFix : null;
  if (!lastFix || getGpsStatus(lastFix, clock.getTimeMs()) !== 'ready') return null;
  return (
    <IconButton
      label="Use current location"
      icon={LocateFixed}
      onPress={() => onPress(lastFix)}
      style={styles.locateButton}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.land },
  banner: { position: 'absolute', top: spacing.md, left: spacing.screenMargin, right: spacing.screenMargin },
  locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
