import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, spacing, type ColorName } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';

type MapNoticeProps = {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  onDismiss: () => void;
};

/** A compact notice that can be dismissed, because it covers a part of the map. */
export function MapNotice({ icon, iconColor, title, message, action, onDismiss }: MapNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card role="status" hasPadding={false} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={iconColor} size={18} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Dismiss" variant="plain" color="textSecondary" onPress={onDismiss} />
      </View>
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg, paddingBottom: spacing.md, borderWidth: 1, borderColor: colors.border },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  message: { marginTop: -spacing.xs, paddingRight: spacing.lg },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
});
