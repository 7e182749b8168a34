import { createFakePlatform, type FakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { signInUser } from '../../server/src/features/auth/sessions.ts';
import type { TestServer } from '../../server/test/test-server.ts';
import { createServices } from '../src/create-services.ts';
import { userServicesAtom } from '../src/data/services.ts';
import { beginSession } from '../src/data/session.ts';

/** Signs `user` in on a fake phone that talks to the real server. Its background work is not started. */
export async function createConnectedPhone(server: TestServer, user: { id: string }, platform = createFakePlatform()) {
  await beginSession(createServices({ platform, apiUrl: server.url }), await signInUser(server.context, user.id));
  return relaunchPhone(server, platform);
}

/** Creates new services over the same storage, as a restart of the process does. */
export function relaunchPhone(server: TestServer, platform: FakePlatform) {
  const { store } = createServices({ platform, apiUrl: server.url });
  return { ...store.get(userServicesAtom)!, platform };
}
