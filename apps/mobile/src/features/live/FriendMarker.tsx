import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, opacities, radii, spacing } from '../../ui/tokens.ts';
import { useMediaSource } from '../media/use-media-source.ts';
import type { LiveFriend } from './live-friends.ts';

type FriendMarkerProps = { friend: LiveFriend; isSelected: boolean; onAvatarLoad: () => void };

/** Leaves room for the halo and the age, because Android clips a marker to its bounds. */
const MARKER_SIZE = 64;
const AVATAR_SIZE = 34;
const HALO_OPACITY = 0.28;

export function FriendMarker({ friend, isSelected, onAvatarLoad }: FriendMarkerProps): ReactNode {
  const { user, staleAgeText } = friend;
  const source = useMediaSource(user.avatarKey, 'thumbnail');
  const isStale = staleAgeText !== null;
  const ringColor = isStale ? colors.hiddenTrace : colors.success;
  return (
    <View aria-hidden style={styles.marker}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: ringColor }]} />}
      <View style={[styles.ring, { borderColor: ringColor }]}>
        <View style={styles.avatar}>
          <Avatar userId={user.id} name={user.displayName} size={AVATAR_SIZE} />
          {source && <Image source={source} onLoad={onAvatarLoad} style={StyleSheet.absoluteFill} />}
          {isStale && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        </View>
      </View>
      {isStale && (
        <View style={styles.age}>
          <Text variant="badge" allowFontScaling={false}>
            {staleAgeText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.full, opacity: HALO_OPACITY },
  ring: { padding: 1.5, borderWidth: 2.5, borderRadius: radii.full, backgroundColor: colors.background },
  avatar: { borderRadius: radii.full, overflow: 'hidden' },
  scrim: { backgroundColor: colors.background, opacity: opacities.disabled },
  age: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
  },
});
