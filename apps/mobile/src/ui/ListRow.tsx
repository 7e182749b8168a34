import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { RowContent, type RowContentProps } from './RowContent.tsx';
import { Text } from './Text.tsx';
import { MAX_FONT_SCALE, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  value?: string;
  /** A view that is not interactive, such as a badge. */
  trailing?: ReactNode;
  /** Buttons. They render outside the pressable area, because screen readers cannot reach a nested control. */
  actions?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  onPress,
  value,
  trailing,
  actions,
  hasChevron = onPress !== undefined && !actions,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactNode {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Text
          variant="callout"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </RowContent>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1 },
  value: { maxWidth: '40%' },
});
