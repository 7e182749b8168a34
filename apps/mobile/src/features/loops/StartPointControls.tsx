import type { Coordinate } from '@streetglow/core/geometry';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { LoopStart } from './use-loop-start.ts';

/** `center` is null while the map's centre is not offered as the start. */
type StartPointControlsProps = { start: LoopStart; center: Coordinate | null };

/** Fills the map's padded area. */
export function StartPointControls({ start, center }: StartPointControlsProps): ReactNode {
  return (
    <View style={styles.overlay}>
      {center && (
        <>
          <View style={styles.crosshair}>
            <Icon icon={Crosshair} color="text" size={28} />
          </View>
          <Button
            label="Start here"
            accessibilityLabel="Start here, at the centre of the map"
            icon={Crosshair}
            variant="secondary"
            size="small"
            onPress={() => start.startAtPoint(center)}
            style={styles.button}
          />
        </>
      )}
      {!start.isUserPosition && (
        <IconButton
          icon={LocateFixed}
          label="Start at my location"
          onPress={start.startAtUserPosition}
          style={[styles.button, styles.locateButton]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  crosshair: { pointerEvents: 'none' },
  // The offset leaves the map provider's attribution visible.
  button: { position: 'absolute', bottom: spacing.xl },
  locateButton: { right: spacing.screenMargin },
});
