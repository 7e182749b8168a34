import { MAX_POST_CHARACTERS } from '@streetglow/api/contracts/posts';
import { countCharacters } from '@streetglow/api/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, spacing, textStyles } from '../../../ui/tokens.ts';

const MIN_INPUT_HEIGHT = 48;

/** It has no `maxLength`, which would cut pasted text and count an emoji twice. */
export function NoteField({ text, onChangeText }: { text: string; onChangeText: (text: string) => void }): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_POST_CHARACTERS;
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Note"
        multiline
        value={text}
        onChangeText={onChangeText}
        placeholder="What’s worth knowing here?"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={[styles.input, { minHeight: Math.max(MIN_INPUT_HEIGHT, contentHeight) }]}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          <ErrorText message={excessCount > 0 ? `Too long by ${excessCount}` : null} />
        </View>
        <Text variant="caption" color={excessCount > 0 ? 'danger' : 'textSecondary'}>
          {`${characterCount} / ${MAX_POST_CHARACTERS}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.label.fontSize,
    lineHeight: 24,
    color: colors.text,
    textAlignVertical: 'top',
    // The caret is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  error: { flex: 1 },
});
