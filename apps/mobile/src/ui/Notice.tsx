import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, spacing, tones, type Tone } from './tokens.ts';

type NoticeProps = {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  /** Full-width content below the message. */
  children?: ReactNode;
};

/** A card that explains a condition, such as a refused permission. */
export function Notice({ icon, message, title, tone = 'neutral', action, style, children }: NoticeProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <Icon icon={icon} color={tones[tone].color} />
        <View style={styles.text}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="callout" color="textSecondary">
            {message}
          </Text>
          {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
});
