import type { Coordinate } from '@streetglow/core/geometry';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../data/place-search.ts';
import { ChipGroup } from '../../../ui/ChipGroup.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { ACTIVITY_FILTER_OPTIONS } from '../../activities/activity-labels.ts';
import { PlaceSearchField, type PlaceSearchHandle } from '../../places/PlaceSearchField.tsx';
import type { MapSettings } from '../use-map-settings.ts';
import { LayersSheet } from './LayersSheet.tsx';

type MapHeaderProps = {
  searchRef: Ref<PlaceSearchHandle>;
  searchCenter: Coordinate;
  settings: MapSettings;
  onSettingsChange: (changes: Partial<MapSettings>) => void;
  onSelectPlace: (place: Place) => void;
  /** Banners, shown under the filter. */
  children: ReactNode;
};

/** The search field and the filter, below the top inset. */
export const MAP_HEADER_HEIGHT = 108;

export function MapHeader({
  searchRef,
  searchCenter,
  settings,
  onSettingsChange,
  onSelectPlace,
  children,
}: MapHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState().height;
  const [isLayersSheetVisible, setIsLayersSheetVisible] = useState(false);

  function openLayersSheet(): void {
    Keyboard.dismiss();
    setIsLayersSheetVisible(true);
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top, maxHeight: windowHeight - keyboardHeight }]}>
      <PlaceSearchField
        ref={searchRef}
        center={searchCenter}
        onSelect={onSelectPlace}
        trailing={<IconButton icon={Layers} label="Map layers" onPress={openLayersSheet} />}
        style={styles.search}
      >
        <ChipGroup
          label="Activity type"
          options={ACTIVITY_FILTER_OPTIONS}
          value={settings.filter}
          onChange={(filter) => onSettingsChange({ filter })}
        />
        {children}
      </PlaceSearchField>
      <LayersSheet
        isVisible={isLayersSheetVisible}
        settings={settings}
        onChange={onSettingsChange}
        onClose={() => setIsLayersSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The search results cover the bottom panel on a small screen.
  container: { position: 'absolute', top: 0, width: '100%', height: '100%', zIndex: 1, pointerEvents: 'box-none' },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
