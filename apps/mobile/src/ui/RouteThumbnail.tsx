import type { Coordinate } from '@streetglow/core/geometry';
import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from './Icon.tsx';
import { createRoutePath } from './route-path.ts';
import { colors, mapColors, radii, type ColorName } from './tokens.ts';

type RouteThumbnailProps = {
  lines: readonly (readonly Coordinate[])[];
  size?: number;
  color?: ColorName;
  /** Shown when `lines` holds nothing to draw. */
  emptyIcon?: LucideIcon;
};

const PADDING_RATIO = 0.15;

export function RouteThumbnail({
  lines,
  size = 76,
  color = 'ownTrace',
  emptyIcon = MapPinOff,
}: RouteThumbnailProps): ReactNode {
  const path = useMemo(() => createRoutePath(lines, size, size * PADDING_RATIO), [lines, size]);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {path === '' ? (
        <Icon icon={emptyIcon} color="hiddenTrace" size={24} />
      ) : (
        <Svg width={size} height={size}>
          <Path
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: mapColors.land,
  },
});
