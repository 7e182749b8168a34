import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { RowContent, type RowContentProps } from './RowContent.tsx';
import { colors, radii } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type OptionRowProps = RowContentProps & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Marks an unselected option that opens a further choice. */
  hasChevron?: boolean;
};

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  hasChevron = false,
  ...contentProps
}: OptionRowProps): ReactNode {
  const isCheckbox = role === 'checkbox';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        <View style={[styles.indicator, isCheckbox && (isSelected ? styles.checked : styles.unchecked)]}>
          {isSelected && (
            <Icon icon={Check} color={isCheckbox ? 'textOnAccent' : 'accent'} size={isCheckbox ? 16 : 22} />
          )}
          {hasChevron && !isSelected && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 1.5, borderColor: colors.hiddenTrace },
});
