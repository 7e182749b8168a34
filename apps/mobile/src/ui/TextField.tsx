import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { ErrorText } from './ErrorText.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, MAX_FONT_SCALE, sizes, spacing, textStyles } from './tokens.ts';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, and uses it as the default placeholder. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isCompact?: boolean;
  /** Draws the border in the danger colour without an `error`. */
  isDestructive?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  isCompact = false,
  isDestructive = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, (isDestructive || Boolean(error)) && styles.invalid]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={inputProps.multiline ? MAX_FONT_SCALE.text : MAX_FONT_SCALE.row}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isCompact && styles.compact, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compact: { minHeight: 46 },
  multiline: { paddingVertical: spacing.md, lineHeight: textStyles.body.lineHeight, textAlignVertical: 'top' },
});
