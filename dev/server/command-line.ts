import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';
import { ConfigurationError } from '@streetglow/server/infrastructure/command';

/** Returns the value of `--host`, the address at which a physical phone reaches this computer, or null without it. */
export function parseLanAddress(args: string[]): string | null {
  const { values, tokens } = parseArgs({ args, options: { host: { type: 'string' } }, strict: false, tokens: true });
  if (tokens.length === 0) return null;
  const { host } = values;
  if (tokens.length === 1 && typeof host === 'string' && isIPv4(host) && host !== '0.0.0.0') return host;
  throw new ConfigurationError(
    `Expected no arguments, or --host with this computer's LAN address such as 192.168.1.20; received "${args.join(' ')}".`,
  );
}
