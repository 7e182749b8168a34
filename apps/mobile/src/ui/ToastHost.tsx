import { useAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { toastAtom, type Toast } from './toast.ts';
import { colors, durationsMs, radii, spacing, tones } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

const TOAST_DURATION_MS = 4000;

/** Displays the current toast over every screen. The root layout mounts it once. */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return <View style={[styles.host, { top: insets.top + spacing.sm }]}>{toast && <ToastCard {...toast} />}</View>;
}

function ToastCard({ message, tone = 'success' }: Toast): ReactNode {
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.short)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={[styles.card, { borderColor: colors[tone], backgroundColor: tones[tone].backgroundColor }]}
    >
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
      <Text role="alert" variant="control" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
});
