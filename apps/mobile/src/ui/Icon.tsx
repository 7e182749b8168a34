import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, sizes, type ColorName } from './tokens.ts';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; isFilled?: boolean };

/** A decorative icon. The surrounding control or text carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon, isFilled = false }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
