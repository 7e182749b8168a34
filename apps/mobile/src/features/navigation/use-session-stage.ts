import { useCallback, useSyncExternalStore } from 'react';
import { getAccount } from '../../data/account.ts';
import { subscribeToLocalChanges } from '../../data/local-data.ts';
import { userServicesAtom, useServices, type Services } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';

type SessionStage = 'signedOut' | 'profileSetup' | 'onboarding' | 'signedIn';

export function useSessionStage(): SessionStage {
  const services = useServices();
  const subscribe = useCallback((listener: () => void) => subscribeToSessionStage(services, listener), [services]);
  return useSyncExternalStore(subscribe, () => getSessionStage(services));
}

function getSessionStage({ store }: Services): SessionStage {
  const userServices = store.get(userServicesAtom);
  if (!userServices) return 'signedOut';
  const account = getAccount(userServices);
  if (account.handle === null) return 'profileSetup';
  return account.settings.hasCompletedOnboarding ? 'signedIn' : 'onboarding';
}

function subscribeToSessionStage(services: Services, listener: () => void): Unsubscribe {
  const unsubscribeFromUser = services.store.sub(userServicesAtom, listener);
  const unsubscribeFromAccount = subscribeToLocalChanges(services, 'account', listener);
  return () => {
    unsubscribeFromUser();
    unsubscribeFromAccount();
  };
}
