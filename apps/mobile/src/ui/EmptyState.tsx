import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, radii, spacing, type ColorName } from './tokens.ts';
import { useIsSmallScreen } from './use-is-small-screen.ts';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  iconColor?: ColorName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  icon,
  title,
  message,
  iconColor = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={styles.container}>
      <View style={styles.topSpacer} />
      <View style={[styles.iconCircle, isSmallScreen && styles.smallIconCircle]}>
        <Icon icon={icon} color={iconColor} size={isSmallScreen ? 28 : 36} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="link" size="medium" {...secondaryAction} />}
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.screenMargin },
  // The unequal spacers put the content at the optical centre, above the geometric one.
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  smallIconCircle: { width: 64, height: 64, marginBottom: spacing.xs },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.lg, minWidth: 160, maxWidth: '100%' },
});
