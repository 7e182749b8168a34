import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../../ui/tokens.ts';
import { MAP_PANEL_HEIGHT } from './MapPanel.tsx';

type MapTranslation = {
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  setSheetHeight: (height: number) => void;
};

/**
 * Translates the map up by the height of the sheet above `MAP_PANEL_HEIGHT`, so that the provider's attribution stays
 * visible. A larger padding would do the same, but on Android a padding change cancels a running camera animation.
 */
export function useMapTranslation(): MapTranslation {
  const [sheetHeight, setSheetHeight] = useState(0);
  const translateY = Math.min(0, MAP_PANEL_HEIGHT - sheetHeight);
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: withTiming(translateY, { duration: durationsMs.short }) }],
  }));
  return { style, setSheetHeight };
}
