import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { REMOVED_MESSAGE_TEXT, type MessageItem } from './message-items.ts';

type MessageRowProps = {
  item: MessageItem;
  otherUserName: string;
  onOpenDetails: () => void;
  onRetry: () => void;
  onDelete: () => void;
};

export function MessageRow({ item, otherUserName, onOpenDetails, onRetry, onDelete }: MessageRowProps): ReactNode {
  const { body, state, dayLabel, statusLabel, isGroupStart } = item;
  const isOwn = state !== 'received';
  return (
    <View style={[styles.row, isGroupStart && styles.groupStart, isOwn && styles.ownRow]}>
      {dayLabel ? (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.dayLabel}>
          {dayLabel}
        </Text>
      ) : null}
      {body === null ? (
        <View style={[styles.bubble, styles.removed]}>
          <Text color="textSecondary">{REMOVED_MESSAGE_TEXT}</Text>
        </View>
      ) : (
        <Touchable
          aria-label={`${isOwn ? 'You' : otherUserName}: ${body}`}
          onPress={onOpenDetails}
          onLongPress={onOpenDetails}
          style={[styles.bubble, styles[state]]}
        >
          <Text color={state === 'sent' ? 'textOnAccent' : 'text'}>{body}</Text>
        </Touchable>
      )}
      {statusLabel ? (
        <Text variant="caption" color={state === 'failed' ? 'danger' : 'textSecondary'} align="right">
          {statusLabel}
        </Text>
      ) : null}
      {state === 'failed' && (
        <View style={styles.failureActions}>
          <Button
            label="Delete"
            accessibilityLabel="Delete message"
            variant="destructiveSecondary"
            size="small"
            onPress={onDelete}
          />
          <Button label="Retry" accessibilityLabel="Retry message" variant="secondary" size="small" onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.screenMargin },
  ownRow: { alignItems: 'flex-end' },
  groupStart: { paddingTop: spacing.md },
  dayLabel: { alignSelf: 'center', marginBottom: spacing.sm },
  bubble: { maxWidth: '80%', paddingVertical: 10, paddingHorizontal: 13, borderRadius: radii.card, borderWidth: 1 },
  received: { borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceRaised },
  sent: { borderColor: colors.accent, backgroundColor: colors.accent },
  pending: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  removed: { borderColor: colors.border },
  failureActions: { flexDirection: 'row', gap: spacing.sm },
});
