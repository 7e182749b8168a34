import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services.ts';
import { Badge } from '../../ui/Badge.tsx';
import { formatAge, getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { POST_VISIBILITY_OPTIONS } from '../privacy/post-visibility-options.ts';
import type { Pin } from './pins.ts';
import { VisibilityIcon } from './VisibilityIcon.tsx';

export function PinAuthorRow({ pin: { author, activityType, createdAt, visibility } }: { pin: Pin }): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  const age = formatAge(createdAt, getDateContext(useServices().platform));
  const { label, icon } = POST_VISIBILITY_OPTIONS[visibility];
  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.navigate(`/user/${author.id}`)} style={[styles.row, styles.author]}>
        <UserAvatar user={author} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={2}>
            {author.displayName}
          </Text>
          <Text variant="callout" color="textSecondary">{`On a ${activityType} · ${age}`}</Text>
        </View>
      </Touchable>
      {isSmallScreen && <VisibilityIcon visibility={visibility} />}
      {!isSmallScreen && <Badge label={visibility === 'selected' ? 'Selected' : label} icon={icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
