import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemoteConfig } from '../../data/remote-config.ts';
import { spacing } from '../../ui/tokens.ts';
import { isLiveShareRequestedAtom } from './live-share.ts';
import { LiveShareSwitch } from './LiveShareSwitch.tsx';

/** The live-share switch before Start. */
export function LiveShareStartRow(): ReactNode {
  const isEnabled = useRemoteConfig().live_share_enabled;
  const [isRequested, setIsRequested] = useAtom(isLiveShareRequestedAtom);
  if (!isEnabled) return null;
  return (
    <View style={styles.row}>
      <LiveShareSwitch isOn={isRequested} onChange={setIsRequested} />
    </View>
  );
}

// The panel's gap replaces the row's own padding.
const styles = StyleSheet.create({ row: { marginVertical: -spacing.md } });
