import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { formatShortDistance, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useServices } from '../../data/services.ts';
import { Card } from '../../ui/Card.tsx';
import { formatAge, getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { ACTIVITY_TYPE_LABELS } from '../activities/activity-labels.ts';
import { Photo } from '../media/Photo.tsx';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { getAuthorName } from './pin-labels.ts';
import { hasPhoto, type Pin } from './pins.ts';
import { PinStatusBadge } from './PinStatusBadge.tsx';
import { usePhotoSource } from './use-photo-source.ts';
import { VisibilityIcon } from './VisibilityIcon.tsx';

const AVATAR_SIZE = 32;

/** One entry of the Nearby feed. Without `position` it shows no distance. */
export function PinCard({ pin, position }: { pin: Pin; position: Coordinate | null }): ReactNode {
  const { platform } = useServices();
  const unitSystem = useUnitSystem();
  const isSmallScreen = useIsSmallScreen();
  const photoSource = usePhotoSource(pin, 'medium');
  const text = pin.text.trim();
  const details = [ACTIVITY_TYPE_LABELS[pin.activityType], formatAge(pin.createdAt, getDateContext(platform))];
  if (position) {
    const distanceText = joinMeasurement(formatShortDistance(computeDistanceMeters(position, pin), unitSystem));
    details.push(isSmallScreen ? distanceText : `${distanceText} away`);
  }

  return (
    <Touchable onPress={() => router.navigate(`/pin/${pin.id}`)} style={styles.item}>
      <Card hasPadding={false}>
        {hasPhoto(pin) && <Photo source={photoSource} failureText="Couldn’t load the photo" style={styles.photo} />}
        <View style={styles.content}>
          <PinStatusBadge pin={pin} />
          {text ? <Text numberOfLines={4}>{text}</Text> : null}
          <View style={styles.authorRow}>
            <UserAvatar user={pin.author} size={AVATAR_SIZE} />
            <View style={styles.author}>
              <Text variant="control" numberOfLines={1}>
                {getAuthorName(pin)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {details.join(' · ')}
              </Text>
            </View>
            <VisibilityIcon visibility={pin.visibility} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.lg },
  photo: { aspectRatio: 7 / 4 },
  content: { gap: spacing.md, padding: spacing.lg },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
