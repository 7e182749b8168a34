import type { Services } from '../../data/services.ts';
import { beginSession } from '../../data/session.ts';
import type { AppleSignIn } from '../../platform/apple-sign-in.ts';

const PENDING_NAME_KEY = 'apple-full-name';

/** Resolves without signing in when the user cancels Apple's sheet. */
export async function signInWithApple(services: Services, appleSignIn: AppleSignIn): Promise<void> {
  const { publicApi, platform } = services;
  const { nonce } = await publicApi.apple.createNonce();
  const credential = await appleSignIn.requestCredential(nonce);
  if (!credential) return;

  // Apple supplies the name only once, so it is stored until the server has it.
  if (credential.fullName) await platform.secureStorage.setItem(PENDING_NAME_KEY, credential.fullName);
  const fullName = await platform.secureStorage.getItem(PENDING_NAME_KEY);
  const signInResult = await publicApi.apple.signIn({ ...credential, fullName });
  await platform.secureStorage.deleteItem(PENDING_NAME_KEY);
  await beginSession(services, signInResult);
}
