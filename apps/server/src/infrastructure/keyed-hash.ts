import { createHmac } from 'node:crypto';
import type { ServerSettings } from './context.ts';

/** Hashes with the server secret, so that a database dump does not allow testing guesses of `value`. */
export function computeKeyedHash({ secret }: ServerSettings, value: string): string {
  return createHmac('sha256', secret).update(`keyed-hash:${value}`).digest('base64url');
}
