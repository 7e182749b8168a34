import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAvatarColor, getInitials } from './avatar-placeholder.ts';
import { Text } from './Text.tsx';
import { colors, fontFamilies, radii, sizes } from './tokens.ts';

type AvatarProps = {
  /** Determines the colour behind the initials. */
  userId: string;
  name: string;
  size?: number;
  /** The initials remain visible while the image loads and when it fails. */
  source?: ImageSource | null;
  isOnline?: boolean;
};

const FONT_SIZE_RATIO = 0.37;
const ONLINE_DOT_RATIO = 0.34;

export function Avatar({ userId, name, size = sizes.touchTarget, source, isOnline = false }: AvatarProps): ReactNode {
  const fontSize = Math.round(size * FONT_SIZE_RATIO);
  const dotSize = Math.round(size * ONLINE_DOT_RATIO);
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={[styles.circle, { backgroundColor: getAvatarColor(userId) }]}>
        <Text
          color="background"
          allowFontScaling={false}
          style={[styles.initials, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {getInitials(name)}
        </Text>
        {source && <Image source={source} recyclingKey={userId} style={StyleSheet.absoluteFill} />}
      </View>
      {isOnline && (
        <View
          accessible
          role="img"
          aria-label="Online"
          style={[styles.onlineDot, { width: dotSize, height: dotSize }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full, overflow: 'hidden' },
  initials: { fontFamily: fontFamilies.bold },
  onlineDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
});
