import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../../ui/tokens.ts';
import { GlowLegend } from '../../glow/GlowLegend.tsx';

type MapPanelProps = {
  hasLegend: boolean;
  floatingButtons: ReactNode;
  onSheetHeightChange: (height: number) => void;
  children: ReactNode;
};

const MIN_SHEET_HEIGHT = 80;

/** The height with nothing selected. The map's padding stays at it, because a change would move the camera. */
export const MAP_PANEL_HEIGHT = MIN_SHEET_HEIGHT + spacing.md + sizes.touchTarget;

/** The bottom sheet, with the legend and `floatingButtons` above it. */
export function MapPanel({ hasLegend, floatingButtons, onSheetHeightChange, children }: MapPanelProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.floatingRow}>
        {hasLegend && <GlowLegend />}
        <View style={styles.buttons}>{floatingButtons}</View>
      </View>
      <View style={styles.sheet} onLayout={({ nativeEvent }) => onSheetHeightChange(nativeEvent.layout.height)}>
        <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: spacing.md, pointerEvents: 'box-none' },
  floatingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  sheet: {
    minHeight: MIN_SHEET_HEIGHT,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
});
