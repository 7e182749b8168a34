import type { ThreadCategory } from '@streetglow/api/contracts/messages';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useUnreadCounts } from './inbox-queries.ts';
import { InboxList } from './InboxList.tsx';

export function InboxScreen(): ReactNode {
  const [category, setCategory] = useState<ThreadCategory>('accepted');
  const { requestCount } = useUnreadCounts();
  const headerButtons = (
    <>
      <IconButton icon={Users} label="Friends" onPress={() => router.navigate('/friends')} />
      <IconButton icon={SquarePen} label="New message" onPress={() => router.navigate('/new-message')} />
    </>
  );
  return (
    <Screen header={<TabHeader title="Inbox" trailing={headerButtons} />} isKeyboardAvoiding={false}>
      <View style={styles.categories}>
        <SegmentedControl
          label="Category"
          optionRole="tab"
          options={[
            { value: 'accepted', label: 'Accepted' },
            { value: 'requests', label: 'Requests', count: requestCount },
          ]}
          value={category}
          onChange={setCategory}
        />
      </View>
      <InboxList key={category} category={category} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
