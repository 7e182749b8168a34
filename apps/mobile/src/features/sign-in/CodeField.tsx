import { SIGN_IN_CODE_LENGTH } from '@streetglow/api/contracts/auth';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { colors, radii, spacing } from '../../ui/tokens.ts';

type CodeFieldProps = { code: string; error: string | null; onChange: (code: string) => void };

/** Digits that are typed, pasted or autofilled beyond the last cell replace `previousCode`. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflowing = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const newDigits = isOverflowing ? digits.slice(previousCode.length) : digits;
  return newDigits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** One invisible input covers the cells, so that pasting and autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[styles.cell, index === code.length && styles.active, error !== null && styles.invalid]}
            >
              <Numeral value={code[index] ?? ''} />
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          value={code}
          onChangeText={(text) => onChange(parseCode(text, code))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
});
