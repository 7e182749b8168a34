import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { radii, sizes, spacing, tones, type Tone } from '../../../ui/tokens.ts';

type StartBlockerProps = { icon: LucideIcon; tone: Tone; title: string; message: string; action: ButtonProps | null };

/** Explains why a recording cannot start, in place of the Start button. */
export function StartBlocker({ icon, tone, title, message, action }: StartBlockerProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <>
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <View style={[styles.iconCircle, { backgroundColor }]}>
            <Icon icon={icon} color={color} />
          </View>
          <Text role="heading" variant="label" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="callout" color="textSecondary">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  title: { flex: 1 },
});
