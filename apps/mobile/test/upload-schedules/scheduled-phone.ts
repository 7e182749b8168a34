import { setImmediate } from 'node:timers/promises';
import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import type { TestServer } from '../../../server/test/test-server.ts';
import type { TestUser } from '../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../connected-phone.ts';
import { createManualNetwork } from './manual-network.ts';

export type ScheduledPhone = Awaited<ReturnType<typeof createScheduledPhone>>;

/** Creates a phone with the real upload queue on a manual network. */
export async function createScheduledPhone(server: TestServer, user: TestUser) {
  const network = createManualNetwork(server);
  const platform = createFakePlatform({ connectivity: createFakeConnectivity({ sendRequest: network.sendRequest }) });
  let services = await createConnectedPhone(server, user, platform);

  return {
    network,
    getServices: () => services,
    restartApp() {
      network.abandonRequests();
      services = relaunchPhone(server, platform);
    },
    /** Completes every request and then delivers the delayed ones, in both cases the oldest last. */
    async finishUploads() {
      void services.uploadQueue.processUploads();
      await waitUntilAppIsIdle();
      while (network.hasPendingRequests()) {
        await network.completeRequest(-1);
        await waitUntilAppIsIdle();
      }
      while (network.hasDelayedRequests()) await network.deliverDelayedRequest(-1);
    },
  };
}

/** Between two requests the app runs only microtasks, so it is idle at the next turn of the event loop. */
export function waitUntilAppIsIdle() {
  return setImmediate();
}
