import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { ServerSettings } from '../../infrastructure/context.ts';
import type { AppleAuthorization } from '../../infrastructure/apple/apple-client.ts';

const KEY_LENGTH_BYTES = 32;

export function encryptAuthorization(settings: ServerSettings, authorization: AppleAuthorization): Promise<string> {
  return new EncryptJWT(authorization).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(deriveKey(settings));
}

export async function decryptAuthorization(settings: ServerSettings, ciphertext: string): Promise<AppleAuthorization> {
  const { payload } = await jwtDecrypt<AppleAuthorization>(ciphertext, deriveKey(settings));
  return payload;
}

function deriveKey({ secret }: ServerSettings): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'apple-authorization', KEY_LENGTH_BYTES));
}
