import { MAX_MESSAGE_CHARACTERS } from '@streetglow/api/contracts/messages';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { countCharacters } from '@streetglow/api/schema';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing, textStyles } from '../../ui/tokens.ts';
import { enqueueMessage } from './message-outbox.ts';
import { useMessageDraft } from './use-message-draft.ts';

const MIN_COUNTER_CHARACTERS = MAX_MESSAGE_CHARACTERS - 200;
const MAX_VISIBLE_LINE_COUNT = 4;

export function MessageComposer({ recipient, onSend }: { recipient: UserSummary; onSend: () => void }): ReactNode {
  const services = useUserServices();
  const { runWrite, errorMessage } = useLocalWrite();
  const [text, setText] = useMessageDraft(recipient.id);
  const body = text.trim();
  const characterCount = countCharacters(body);
  const isTooLong = characterCount > MAX_MESSAGE_CHARACTERS;
  const canSend = body !== '' && !isTooLong;

  function sendMessage(): void {
    if (!runWrite(() => enqueueMessage(services, recipient, body))) return;
    setText('');
    onSend();
  }

  return (
    <View style={styles.composer}>
      <ErrorText message={isTooLong ? `Too long by ${characterCount - MAX_MESSAGE_CHARACTERS}` : errorMessage} />
      {characterCount >= MIN_COUNTER_CHARACTERS && !isTooLong && (
        <Text variant="caption" color="textSecondary">
          {`${characterCount} / ${MAX_MESSAGE_CHARACTERS}`}
        </Text>
      )}
      <View style={styles.row}>
        <TextField
          label="Message"
          isLabelHidden
          isCompact
          multiline
          value={text}
          onChangeText={setText}
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant={canSend ? 'primary' : 'raised'}
          diameter={48}
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: MAX_VISIBLE_LINE_COUNT * textStyles.body.lineHeight + 2 * spacing.md },
});
