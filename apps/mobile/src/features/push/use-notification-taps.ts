import { pushRoutingSchema, type PushRouting } from '@streetglow/api/contracts/push';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../data/services.ts';
import { openLiveShareNotification } from '../live/show-friend-on-map.ts';

function openPushTarget({ kind, senderId }: PushRouting): void {
  switch (kind) {
    case 'friend_request':
      return router.navigate('/friends?tab=incoming');
    case 'message':
      return router.navigate(`/conversation/${senderId}`);
    case 'live_share':
      return openLiveShareNotification(senderId);
  }
}

/** Opens the screen of a tapped push. A tap while signed out is discarded, so that a later sign-in never follows it. */
export function useNotificationTaps(isSignedIn: boolean): void {
  const { notifications } = useServices().platform;
  const handleTap = useEffectEvent((routingData: unknown) => {
    if (isSignedIn && pushRoutingSchema.allows(routingData)) openPushTarget(routingData);
  });

  // The launching tap is reported during the subscription. The timer lets the launch's own navigation commit first.
  useEffect(
    () => notifications.subscribeToTaps((routingData) => setTimeout(() => handleTap(routingData))),
    [notifications],
  );
}
