import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './CountBadge.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useIsSmallScreen } from './use-is-small-screen.ts';

type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when the control switches between views, `radio` when it sets a value. */
  optionRole?: 'radio' | 'tab';
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  // Three labels fill the width of a small screen at the default text size.
  const maxFontScale = useIsSmallScreen() && options.length > 2 ? 1 : MAX_FONT_SCALE.compact;
  const isTabList = optionRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'text';
        const selectionState = isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            {...selectionState}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={color} size={16} />}
              <Text
                variant="control"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
