import type { Thread } from '@streetglow/api/contracts/messages';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../data/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { getFirstName } from '../friends/first-name.ts';
import { useResolveRequest } from './conversation-queries.ts';
import { MessageComposer } from './MessageComposer.tsx';
import type { ConversationState } from './use-conversation.ts';

type ConversationFooterProps = { conversation: ConversationState; otherUser: UserSummary; onSend: () => void };

/** The composer, or what replaces it while the thread is a request. */
export function ConversationFooter({ conversation, otherUser, onSend }: ConversationFooterProps): ReactNode {
  const { thread, profile, items } = conversation;
  const firstName = getFirstName(otherUser);
  const isNewRequest = thread === null && profile?.relationship !== 'friend';
  const hasOwnMessage = items.some(({ state }) => state === 'sent' || state === 'pending');

  if (thread?.state === 'request_received') return <RequestPrompt thread={thread} />;
  if (thread?.state === 'request_sent' || (isNewRequest && hasOwnMessage)) {
    return <Notice icon={Clock} title="Message request" message={`You can write again once ${firstName} accepts.`} />;
  }
  return (
    <>
      {isNewRequest && (
        <Text variant="footnote" color="textSecondary" align="center">
          You can send one message until {firstName} accepts.
        </Text>
      )}
      <MessageComposer key={otherUser.id} recipient={otherUser} onSend={onSend} />
    </>
  );
}

function RequestPrompt({ thread }: { thread: Thread }): ReactNode {
  const { mutate, error, isPending, variables: action } = useResolveRequest(thread, navigateBack);
  const isAccepting = isPending && action === 'acceptThread';
  const isDeclining = isPending && action === 'declineThread';
  return (
    <Notice
      icon={ShieldCheck}
      tone="success"
      message={`${getFirstName(thread.otherUser)} can’t see when you’re online or where you are.`}
    >
      <ErrorText message={error && getErrorMessage(error)} />
      <View style={styles.buttons}>
        <Button
          label="Decline"
          variant="secondary"
          isDisabled={isAccepting}
          isPending={isDeclining}
          onPress={() => mutate('declineThread')}
          style={styles.button}
        />
        <Button
          label="Accept"
          isDisabled={isDeclining}
          isPending={isAccepting}
          onPress={() => mutate('acceptThread')}
          style={styles.button}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.md }, button: { flex: 1 } });
