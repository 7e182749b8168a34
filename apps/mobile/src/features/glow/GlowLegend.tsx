import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Text } from '../../ui/Text.tsx';
import { colors, glowStyles, MAX_FONT_SCALE, radii, spacing } from '../../ui/tokens.ts';

const SCALE_WIDTH = 56;
const SCALE_HEIGHT = 5;

export function GlowLegend(): ReactNode {
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label="Legend: brighter streets are more popular" style={styles.legend}>
      <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Quiet
      </Text>
      <Svg width={SCALE_WIDTH} height={SCALE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {glowStyles.map(({ line }, level) => (
              <Stop key={line.color} offset={level / (glowStyles.length - 1)} stopColor={line.color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={SCALE_WIDTH} height={SCALE_HEIGHT} rx={SCALE_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Popular
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
