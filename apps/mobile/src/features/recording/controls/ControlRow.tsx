import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type ControlRowProps = {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `flex-end` aligns the captions. */
  alignItems: 'center' | 'flex-end';
  /** The primary control, which stays centred. */
  children: ReactNode;
};

export function ControlRow({ leading, trailing, alignItems, children }: ControlRowProps): ReactNode {
  return (
    <View style={[styles.row, { alignItems }]}>
      <View style={styles.side}>{leading}</View>
      {children}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { flex: 1, alignItems: 'center' },
});
