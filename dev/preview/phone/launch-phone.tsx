import { SECOND_MS } from '@streetglow/core/clock';
import { AppRoot } from '@streetglow/mobile/AppRoot.tsx';
import { createServices } from '@streetglow/mobile/create-services.ts';
import { beginSession } from '@streetglow/mobile/data/session.ts';
import { handleLocationUpdate } from '@streetglow/mobile/handle-location-update.ts';
import { startServices } from '@streetglow/mobile/start-services.ts';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { fetchPreviewConfig, fetchStreetRoute } from '../preview-client.ts';
import { SystemOverlay } from '../system-ui/SystemOverlay.tsx';
import { createBrowserPlatform } from './browser-platform.ts';
import { createPhoneControls } from './create-phone-controls.ts';
import { createMovementSimulator } from './movement-simulator.ts';
import type { PhoneSetup } from './phone-controls.ts';
import { createPhoneStore } from './phone-store.ts';

/** The preview's counterpart of the production entry: it gives the app a simulated phone's capabilities. */
export async function launchPhone(setup: PhoneSetup): Promise<void> {
  const store = createPhoneStore(localStorage, setup.state);
  const [platform, { apiUrl }] = await Promise.all([createBrowserPlatform(store), fetchPreviewConfig()]);
  const simulator = createMovementSimulator({ store, platform, fetchRoute: fetchStreetRoute });
  await simulator.setPosition(store.getState().position);

  const services = createServices({ platform, apiUrl });
  platform.location.setRecordingHandler((fixes) => handleLocationUpdate(services, fixes));
  if (store.isFirstLaunch && setup.signInResult) await beginSession(services, setup.signInResult);
  startServices(services);

  function Phone(): ReactElement {
    return (
      <>
        <AppRoot services={services} />
        <SystemOverlay
          store={store}
          clock={platform.clock}
          isUsingLocation={platform.location.isRecordingUpdatesActive}
        />
      </>
    );
  }

  document.documentElement.classList.add('phone-document');
  registerRootComponent(Phone);
  setInterval(() => simulator.simulateTick().catch(reportError), SECOND_MS);
  window.phoneControls = createPhoneControls(store, platform, simulator);
}
