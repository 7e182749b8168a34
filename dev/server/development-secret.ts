import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** The secret is random because a phone may reach the server over the LAN, and stored so that sessions survive restarts. */
export function readOrCreateSecret(filePath: string): string {
  if (!existsSync(filePath)) writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(filePath, 'utf8');
}
