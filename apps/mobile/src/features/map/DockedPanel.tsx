import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../ui/tokens.ts';

type DockedPanelProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** The panel covers this much of the map, which shows behind its rounded corners. */
export const DOCKED_PANEL_OVERLAP = radii.sheet;

/** A panel below a map. It scrolls when large text makes it taller than the space that the map leaves. */
export function DockedPanel({ contentStyle, children }: DockedPanelProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.panel} contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    marginTop: -DOCKED_PANEL_OVERLAP,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
});
