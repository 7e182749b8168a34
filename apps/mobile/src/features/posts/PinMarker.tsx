import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, radii, sizes, spacing, type ColorName } from '../../ui/tokens.ts';
import type { Pin } from './pins.ts';
import { PinThumbnail } from './PinThumbnail.tsx';

type PinMarkerProps = { pin: Pin; pinCount: number; onPhotoSettled: () => void };

const BORDER_WIDTH = 2;
/** Leaves room for the count, because Android clips a marker to its bounds. */
const MARKER_SIZE = 56;
const COUNT_DIAMETER = 22;

const BORDER_COLORS: Record<Pin['syncState'], ColorName> = {
  synced: 'text',
  queued: 'warning',
  uploading: 'warning',
  failed: 'danger',
};

export function PinMarker({ pin, pinCount, onPhotoSettled }: PinMarkerProps): ReactNode {
  return (
    <View aria-hidden style={styles.marker}>
      <View style={[styles.border, { backgroundColor: colors[BORDER_COLORS[pin.syncState]] }]}>
        <PinThumbnail
          pin={pin}
          size={sizes.touchTarget - 2 * BORDER_WIDTH}
          borderRadius={radii.thumbnail - BORDER_WIDTH}
          onSettled={onPhotoSettled}
        />
      </View>
      {pinCount > 1 && (
        <View style={styles.count}>
          <Text variant="badge" color="background" allowFontScaling={false}>
            {pinCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  border: { padding: BORDER_WIDTH, borderRadius: radii.thumbnail },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: COUNT_DIAMETER,
    height: COUNT_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
