import { createPrivateKey } from 'node:crypto';
import { ConfigurationError } from '../command.ts';

/** Makes an unusable key fail at startup instead of at the first push. */
export function assertPrivateKey(pem: string, expectedKeyType: 'ec' | 'rsa', errorMessage: string): void {
  let keyType: string | undefined;
  try {
    keyType = createPrivateKey(pem).asymmetricKeyType;
  } catch (error) {
    throw new ConfigurationError(errorMessage, { cause: error });
  }
  if (keyType !== expectedKeyType) throw new ConfigurationError(errorMessage);
}
