import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, tones, type Tone } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { FollowLoopButton } from './FollowLoopButton.tsx';
import { usePanelLayout } from './use-panel-layout.ts';

type LoopsMessageProps = { icon: LucideIcon; tone?: Tone; title: string; message: string; action?: ButtonProps };

/** Takes the place of the loop cards. `action` replaces the disabled Follow button. */
export function LoopsMessage({ icon, tone = 'neutral', title, message, action }: LoopsMessageProps): ReactNode {
  const { cardHeight, buttonSize } = usePanelLayout();
  const isSmallScreen = useIsSmallScreen();
  const { color, backgroundColor } = tones[tone];
  useAnnouncement(title);
  return (
    <>
      <View role="status" style={[styles.container, { minHeight: cardHeight }]}>
        <View style={[styles.iconCircle, { backgroundColor }, isSmallScreen && styles.smallIconCircle]}>
          <Icon icon={icon} color={color} size={isSmallScreen ? 18 : 24} />
        </View>
        <Text variant="label" align="center">
          {title}
        </Text>
        <Text
          variant={isSmallScreen ? 'footnote' : 'callout'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action ? <Button size={buttonSize} {...action} /> : <FollowLoopButton />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  iconCircle: { padding: 14, marginBottom: spacing.sm, borderRadius: radii.full },
  smallIconCircle: { padding: spacing.sm, marginBottom: 0 },
  message: { maxWidth: 310 },
});
