import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { MAX_FONT_SCALE, spacing, type ColorName } from './tokens.ts';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** A view in place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  isDestructive?: boolean;
};

/** The layout shared by `ListRow`, `OptionRow` and `SwitchRow`. `children` follow the text. */
export function RowContent({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  numberOfLines,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} /> : leading}
      <View style={styles.text}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={MAX_FONT_SCALE.row}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={numberOfLines}
            maxFontSizeMultiplier={MAX_FONT_SCALE.row}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  text: { flex: 1, paddingVertical: spacing.md },
});
