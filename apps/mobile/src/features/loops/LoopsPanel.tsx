import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { usePanelLayout } from './use-panel-layout.ts';

/** The panel covers this much of the map, which shows behind its rounded corners. */
export const LOOPS_PANEL_OVERLAP = radii.sheet;

export function LoopsPanel({ children }: { children: ReactNode }): ReactNode {
  const { padding, gap } = usePanelLayout();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={{ padding, paddingBottom, gap }}
    >
      <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Loops from here
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    marginTop: -LOOPS_PANEL_OVERLAP,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
});
