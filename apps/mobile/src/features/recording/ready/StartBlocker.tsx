import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, radii, sizes, spacing } from '../../../ui/tokens.ts';

type StartBlockerProps = { icon: LucideIcon; title: string; message: string; action: ButtonProps | null };

/** Explains why a recording cannot start, in place of the Start button. */
export function StartBlocker({ icon, title, message, action }: StartBlockerProps): ReactNode {
  return (
    <>
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <View style={styles.iconCircle}>
            <Icon icon={icon} color="accent" />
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
    backgroundColor: colors.accentSurface,
  },
  title: { flex: 1 },
});
