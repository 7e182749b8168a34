import { createPrivateKey, type KeyObject } from 'node:crypto';
import { ConfigurationError } from './command.ts';

/** Throws `ConfigurationError`, so that an unusable key fails at startup instead of at its first use. */
export function parsePrivateKey(pemText: string, expectedType: 'P-256' | 'RSA', errorMessage: string): KeyObject {
  let key: KeyObject;
  try {
    key = createPrivateKey(pemText);
  } catch (error) {
    throw new ConfigurationError(errorMessage, { cause: error });
  }
  const hasExpectedType =
    expectedType === 'RSA' ? key.asymmetricKeyType === 'rsa' : key.asymmetricKeyDetails?.namedCurve === 'prime256v1';
  if (!hasExpectedType) throw new ConfigurationError(errorMessage);
  return key;
}
