import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { colors, radii, spacing } from '../../ui/tokens.ts';
import { PermissionStep } from './PermissionStep.tsx';
import type { StepProps } from './StepLayout.tsx';

const WARNING = {
  title: 'Notifications are off',
  message: 'You’ll see messages and friend requests only when you open Streetglow.',
};

export function NotificationsStep({ onComplete }: StepProps): ReactNode {
  const services = useServices();
  const status = usePermissionStatus('notifications');
  return (
    <PermissionStep
      artworkSource={require('../../../assets/onboarding-notifications.webp')}
      artworkOverlay={<ExampleNotification />}
      topic="Notifications"
      title={'Know when\nfriends head\u00a0out'}
      description="Get a notification for a message, a friend request or a friend going live. Nothing else."
      warning={status === 'granted' ? null : WARNING}
      requestAccess={async () => (await requestPermission(services, 'notifications')) === 'granted'}
      onComplete={onComplete}
    />
  );
}

function ExampleNotification(): ReactNode {
  const appIcon = <Image source={require('../../../assets/icon.png')} style={styles.appIcon} />;
  return (
    <View style={styles.notification}>
      <ListRow leading={appIcon} title="Lucía is out for a run" subtitle="Follow along on the map" numberOfLines={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
  },
  appIcon: { width: 40, height: 40, borderRadius: radii.small },
});
