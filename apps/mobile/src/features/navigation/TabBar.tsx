import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../ui/tokens.ts';
import { useFriendRequestCount } from '../friends/friend-queries.ts';
import { useUnreadCounts } from '../messages/inbox-queries.ts';
import { useIsRecording } from '../recording/recording-state.ts';
import { RecordingBar } from '../recording/RecordingBar.tsx';
import { TabButton } from './TabButton.tsx';

const TABS = [
  { routeName: 'index', label: 'Map', icon: MapIcon },
  { routeName: 'record', label: 'Record', icon: CircleDot },
  { routeName: 'inbox', label: 'Inbox', icon: MessageCircle },
  { routeName: 'account', label: 'Account', icon: CircleUserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;
  const isRecording = useIsRecording();
  const { messageCount, requestCount } = useUnreadCounts();
  const badgeCounts: Record<string, number> = { inbox: messageCount + requestCount, account: useFriendRequestCount() };
  if (isRecording && selectedRouteName === 'record') return null;

  return (
    <>
      {isRecording && <RecordingBar />}
      <View role="tablist" style={[styles.tabList, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
        {TABS.map(({ routeName, label, icon }) => (
          <TabButton
            key={routeName}
            label={label}
            icon={icon}
            badgeCount={badgeCounts[routeName]}
            isSelected={routeName === selectedRouteName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
