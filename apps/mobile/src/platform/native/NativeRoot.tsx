import * as SplashScreen from 'expo-splash-screen';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StorageErrorScreen } from './StorageErrorScreen.tsx';

type NativeRootProps<Services> = {
  /** Throws when the database cannot be opened or migrated. */
  getServices: () => Services;
  App: ComponentType<{ services: Services; onReady: () => void }>;
};

function tryGetServices<Services>(getServices: () => Services): Services | null {
  try {
    return getServices();
  } catch (error) {
    console.error('Creating the services failed', error);
    return null;
  }
}

export function NativeRoot<Services>({ getServices, App }: NativeRootProps<Services>): ReactElement {
  const [services, setServices] = useState(() => tryGetServices(getServices));
  const [hasRetried, setHasRetried] = useState(false);

  function handleRetry(): void {
    setServices(tryGetServices(getServices));
    setHasRetried(true);
  }

  if (services === null) return <StorageErrorScreen hasRetried={hasRetried} onRetry={handleRetry} />;
  return <App services={services} onReady={SplashScreen.hide} />;
}
