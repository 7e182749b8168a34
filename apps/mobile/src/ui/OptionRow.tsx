import Check from 'lucide-react-native/icons/check';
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
};

export function OptionRow({ isSelected, onPress, role = 'radio', ...contentProps }: OptionRowProps): ReactNode {
  const isCheckbox = role === 'checkbox';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        <View style={[styles.indicator, isCheckbox && (isSelected ? styles.checked : styles.unchecked)]}>
          {isSelected && (
            <Icon icon={Check} color={isCheckbox ? 'textOnAccent' : 'accent'} size={isCheckbox ? 16 : 22} />
          )}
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
