import { downloadAccount } from './data/account.ts';
import { logBackgroundError } from './data/errors.ts';
import { connectQueryManagers } from './data/query-client.ts';
import { downloadRemoteConfig } from './data/remote-config.ts';
import { userServicesAtom, type Services, type UserServices } from './data/services.ts';
import { revokeLeftoverTokens } from './data/session.ts';
import { runOnSyncTriggers, startUploadRetries } from './data/sync-triggers.ts';
import { watchAccountDeletion } from './features/account-deletion/local-deletion.ts';
import { downloadActivityChanges } from './features/activities/activity-sync.ts';
import { startFriendSync } from './features/friends/friend-sync.ts';
import { startInboxSync } from './features/messages/message-sync.ts';
import { startFriendLocationSync } from './features/live/start-friend-location-sync.ts';
import { startLiveShareLifecycle } from './features/live/start-live-share-lifecycle.ts';
import { startImportSync } from './features/import/start-import-sync.ts';
import { startPostSync } from './features/posts/start-post-sync.ts';
import { startDeviceTokenSync } from './features/push/start-device-token-sync.ts';
import { startRecorder } from './features/recording/start-recorder.ts';
import { startRouteAlerts } from './features/route-following/route-alerts.ts';
import { startRouteCleanup } from './features/route-following/route-cleanup.ts';
import { watchSessionExpiry } from './features/sign-in/session-expiry.ts';
import { startSplitAnnouncements } from './features/voice/split-announcements.ts';
import type { Unsubscribe } from './platform/device-state.ts';

/** Starts the background work, and restarts the per-user part at each sign-in. */
export function startServices(services: Services): Unsubscribe {
  let userSubscriptions: Unsubscribe[] = [];

  function switchUser(userServices: UserServices | null): void {
    for (const unsubscribe of userSubscriptions) unsubscribe();
    userSubscriptions = userServices ? startUserServices(userServices) : [];
  }

  const { store } = services;
  connectQueryManagers(services.platform);
  // A killed process can leave an export or a picked archive behind.
  services.platform.fileStore.deleteTemporaryFiles().catch(logBackgroundError);
  const stopRecorder = startRecorder(services);
  const stopRevokingTokens = runOnSyncTriggers(services, () => revokeLeftoverTokens(services));
  const unsubscribeFromUser = store.sub(userServicesAtom, () => switchUser(store.get(userServicesAtom)));
  switchUser(store.get(userServicesAtom));

  return () => {
    stopRecorder();
    stopRevokingTokens();
    unsubscribeFromUser();
    switchUser(null);
  };
}

function startUserServices(services: UserServices): Unsubscribe[] {
  return [
    watchSessionExpiry(services),
    watchAccountDeletion(services),
    startUploadRetries(services),
    startImportSync(services),
    startPostSync(services),
    startLiveShareLifecycle(services),
    startFriendLocationSync(services),
    startDeviceTokenSync(services),
    startFriendSync(services),
    startInboxSync(services),
    startRouteAlerts(services),
    startRouteCleanup(services),
    startSplitAnnouncements(services),
    services.realtime.startConnection(),
    runOnSyncTriggers(services, () => downloadAccount(services)),
    runOnSyncTriggers(services, () => downloadActivityChanges(services)),
    runOnSyncTriggers(services, () => downloadRemoteConfig(services)),
  ];
}
