import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { cancelUpload, retryUpload } from '../../data/uploads.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { spacing } from '../../ui/tokens.ts';
import { getFirstName } from '../friends/first-name.ts';
import { ProfileIdentity } from '../profile/ProfileIdentity.tsx';
import { LoadMoreButton, loadNextPage } from '../query-status/LoadMoreButton.tsx';
import type { MessageItem } from './message-items.ts';
import { messageUploadHandler } from './message-outbox.ts';
import { MessageDetailsSheet } from './MessageDetailsSheet.tsx';
import { MessageRow } from './MessageRow.tsx';
import type { ConversationState } from './use-conversation.ts';

type MessageListProps = {
  conversation: ConversationState;
  otherUser: UserSummary;
  /** Shows the other user's profile above the messages, which then start at the top. */
  isRequest: boolean;
  ref: Ref<LegendListRef>;
};

const ESTIMATED_ROW_HEIGHT = 60;

export function MessageList({ conversation, otherUser, isRequest, ref }: MessageListProps): ReactNode {
  const { items, messagesQuery } = conversation;
  const services = useUserServices();
  const runWrite = useLocalWriteWithToast();
  const [details, setDetails] = useState<{ item: MessageItem; isVisible: boolean } | null>(null);
  const [messageIdToDelete, setMessageIdToDelete] = useState<string | null>(null);

  function updateOutbox(operation: typeof retryUpload, messageId: string): void {
    runWrite(() => operation(services, messageUploadHandler, messageId));
  }

  function deleteMessage(): void {
    if (messageIdToDelete) updateOutbox(cancelUpload, messageIdToDelete);
    setMessageIdToDelete(null);
  }

  function renderItem({ item }: { item: MessageItem }): ReactNode {
    return (
      <MessageRow
        item={item}
        otherUserName={getFirstName(otherUser)}
        onOpenDetails={() => setDetails({ item, isVisible: true })}
        onRetry={() => updateOutbox(retryUpload, item.id)}
        onDelete={() => setMessageIdToDelete(item.id)}
      />
    );
  }

  const header = isRequest ? (
    <View style={styles.identity}>
      <ProfileIdentity user={otherUser} />
    </View>
  ) : (
    <LoadMoreButton query={messagesQuery} label="Show earlier messages" />
  );
  return (
    <>
      <LegendList
        key={String(isRequest)}
        ref={ref}
        aria-label="Messages"
        data={items}
        recycleItems
        keyExtractor={(item) => item.id}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={renderItem}
        alignItemsAtEnd={!isRequest}
        initialScrollAtEnd={!isRequest}
        maintainScrollAtEnd={!isRequest}
        maintainVisibleContentPosition
        onStartReached={() => loadNextPage(messagesQuery)}
        ListHeaderComponent={header}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {details && <MessageDetailsSheet {...details} onClose={() => setDetails({ ...details, isVisible: false })} />}
      <ConfirmDialog
        isVisible={messageIdToDelete !== null}
        title="Delete this message?"
        message="It was never sent, and its text will be lost."
        confirmLabel="Delete"
        onConfirm={deleteMessage}
        onCancel={() => setMessageIdToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  identity: { paddingTop: spacing.lg, paddingBottom: spacing.md, paddingHorizontal: spacing.screenMargin },
});
