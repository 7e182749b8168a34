import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { getFirstName } from '../friends/first-name.ts';
import { UserUnavailable } from '../friends/UserUnavailable.tsx';
import { QueryFallback } from '../query-status/QueryFallback.tsx';
import type { ConversationState } from './use-conversation.ts';

/** The content of a conversation that has no messages to list. */
export function ConversationPlaceholder({ conversation }: { conversation: ConversationState }): ReactNode {
  const { isUnavailable, otherUser, thread, status } = conversation;
  const bottomPadding = useBottomPadding();

  function renderContent(): ReactNode {
    if (isUnavailable) return <UserUnavailable />;
    if (otherUser && thread === null) {
      return (
        <EmptyState
          icon={MessageCircle}
          title={`Say hi to ${getFirstName(otherUser)}`}
          message="Plan your next run together."
        />
      );
    }
    return <QueryFallback query={status} subject="this conversation" skeleton={<BubbleSkeletons />} />;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !otherUser && { paddingBottom: bottomPadding }]}
    >
      {renderContent()}
    </ScrollView>
  );
}

function BubbleSkeletons(): ReactNode {
  return (
    <>
      <Skeleton width="50%" height={44} radius={radii.card} />
      <View style={styles.ownSkeletons}>
        <Skeleton width="75%" height={66} radius={radii.card} />
        <Skeleton width="55%" height={44} radius={radii.card} />
      </View>
      <Skeleton width="65%" height={44} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.screenMargin },
  ownSkeletons: { alignItems: 'flex-end', gap: spacing.xs },
});
