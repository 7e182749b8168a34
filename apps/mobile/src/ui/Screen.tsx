import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from './ScreenFooter.tsx';
import { colors } from './tokens.ts';

export type ScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  /** Extends the content under the status bar. */
  isFullBleed?: boolean;
  children?: ReactNode;
};

/** The scaffold of a screen whose content is a list or a map. The content has no margins and shrinks for the keyboard. */
export function Screen({
  header,
  footer,
  isFullBleed = false,
  isKeyboardAvoiding = true,
  children,
}: ScreenProps & { isKeyboardAvoiding?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isKeyboardAvoiding}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
