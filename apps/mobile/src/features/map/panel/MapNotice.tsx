import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, spacing, type ColorName } from '../../../ui/tokens.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';

type MapNoticeProps = {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  onDismiss: () => void;
};

/** A notice at the top of the bottom panel. It can be dismissed, because it makes the panel cover more of the map. */
export function MapNotice({ icon, iconColor, title, message, action, onDismiss }: MapNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <View role="status" style={styles.notice}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={iconColor} size={18} />
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      </View>
      <Text variant="footnote" color="textSecondary">
        {message}
      </Text>
      {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dismissButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
});
