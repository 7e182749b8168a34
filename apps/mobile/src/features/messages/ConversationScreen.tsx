import type { LegendListRef } from '@legendapp/list/react-native';
import type { Profile } from '@streetglow/api/contracts/profiles';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { LiveShareCard } from '../friends/LiveShareCard.tsx';
import { UserMenu, type UserMenuState } from '../friends/UserMenu.tsx';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { ConversationFooter } from './ConversationFooter.tsx';
import { ConversationPlaceholder } from './ConversationPlaceholder.tsx';
import { ConversationTitle } from './ConversationTitle.tsx';
import { MessageList } from './MessageList.tsx';
import { useConversation } from './use-conversation.ts';

export function ConversationScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const conversation = useConversation(userId);
  const listRef = useRef<LegendListRef>(null);
  const [menu, setMenu] = useState<UserMenuState | null>(null);
  const { isUnavailable, otherUser, profile, thread, items, status } = conversation;
  if (profile?.relationship === 'self') return <Redirect href="/inbox" />;

  const isRequest = thread ? thread.state !== 'accepted' : thread === null && profile?.relationship !== 'friend';
  const hasList = items.length > 0 || isRequest;

  function openMenu(user: Profile): void {
    // A moderator cannot judge a request without its text.
    const messageId = thread?.state === 'request_received' ? thread.lastMessage.id : null;
    setMenu({
      user,
      isVisible: true,
      reportTarget: messageId ? { targetKind: 'message', targetId: messageId } : undefined,
    });
  }

  function renderFooter(): ReactNode {
    if (!otherUser) return null;
    if (isUnavailable) {
      return (
        <Text variant="callout" color="textSecondary" align="center">
          You can’t message this person.
        </Text>
      );
    }
    return (
      <ConversationFooter
        conversation={conversation}
        otherUser={otherUser}
        onSend={() => void listRef.current?.scrollToEnd()}
      />
    );
  }

  const header = (
    <Header trailing={profile && <IconButton icon={Ellipsis} label="More options" onPress={() => openMenu(profile)} />}>
      {otherUser && !isRequest && <ConversationTitle user={otherUser} />}
    </Header>
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      {!isUnavailable && (
        <View style={styles.notices}>
          {(hasList || thread === null) && (
            <ConnectionBanner query={status} offlineConsequence="Messages will send later." />
          )}
          <LiveShareCard userId={userId} />
        </View>
      )}
      {otherUser && hasList ? (
        <MessageList
          key={userId}
          ref={listRef}
          conversation={conversation}
          otherUser={otherUser}
          isRequest={isRequest}
        />
      ) : (
        <ConversationPlaceholder conversation={conversation} />
      )}
      {menu && (
        <UserMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onBlocked={() => router.dismissTo('/inbox')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.screenMargin },
});
