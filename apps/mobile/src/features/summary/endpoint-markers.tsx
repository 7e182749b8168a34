import type { Coordinate } from '@streetglow/core/geometry';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../platform/map.ts';
import { Icon } from '../../ui/Icon.tsx';
import { colors, radii } from '../../ui/tokens.ts';

const FINISH_DIAMETER = 22;
const START_DIAMETER = 14;

/** Returns the start and the finish of a route. On a loop, the finish covers the start. */
export function createEndpointMarkers(lines: readonly Coordinate[][]): MapMarker[] {
  const start = lines[0]?.[0];
  const finish = lines.at(-1)?.at(-1);
  if (!start || !finish) return [];

  return [
    {
      id: 'route-start',
      coordinate: start,
      content: <View style={styles.start} />,
      contentKey: 'start',
      accessibilityLabel: 'Where the route starts',
    },
    {
      id: 'route-finish',
      coordinate: finish,
      content: (
        <View style={styles.finish}>
          <Icon icon={Flag} color="background" size={11} isFilled />
        </View>
      ),
      contentKey: 'finish',
      accessibilityLabel: 'Where the route ends',
    },
  ];
}

const styles = StyleSheet.create({
  start: {
    width: START_DIAMETER,
    height: START_DIAMETER,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  finish: {
    width: FINISH_DIAMETER,
    height: FINISH_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
