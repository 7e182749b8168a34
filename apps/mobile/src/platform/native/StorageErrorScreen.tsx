import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, textStyles } from '../../ui/tokens.ts';

const ICON_CIRCLE_SIZE = 88;

type StorageErrorScreenProps = { hasRetried: boolean; onRetry: () => void };

/** It appears before `AppRoot` has loaded the fonts, so it uses the system font and no design-system component. */
export function StorageErrorScreen({ hasRetried, onRetry }: StorageErrorScreenProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <View style={styles.iconCircle}>
        <HardDrive color={colors.warning} size={36} />
      </View>
      <Text role="heading" style={styles.title}>
        Can’t open your data
      </Text>
      <Text style={styles.message}>
        Your phone may be out of storage. Free up some space, then try again. Keep Streetglow installed, or activities
        that haven’t uploaded yet will be lost.
      </Text>
      <Pressable role="button" style={({ pressed }) => [styles.button, pressed && styles.pressed]} onPress={onRetry}>
        <Text style={styles.buttonLabel}>Retry</Text>
      </Pressable>
      {hasRetried && (
        <Text role="alert" style={[styles.message, styles.retryFailure]}>
          That didn’t work. If you have free space, restart your phone.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: 2 * spacing.xxxl,
  },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.warningSurface,
  },
  title: { color: colors.text, fontSize: textStyles.heading.fontSize, fontWeight: '700', textAlign: 'center' },
  message: {
    color: colors.textSecondary,
    fontSize: textStyles.body.fontSize,
    lineHeight: textStyles.body.lineHeight,
    textAlign: 'center',
  },
  retryFailure: { color: colors.warning },
  button: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  pressed: { opacity: opacities.pressed },
  buttonLabel: { color: colors.textOnAccent, fontSize: textStyles.label.fontSize, fontWeight: '600' },
});
