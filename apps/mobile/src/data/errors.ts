import { MalformedResponseError, ORPCError } from '@orpc/client';
import { CancelledError } from '@tanstack/react-query';

/** A request got no response: the device is offline, the server is unreachable or the timeout passed. */
export class NetworkError extends Error {}

/** The refusals that repeating the same request cannot change. */
const PERMANENT_ERROR_CODES = new Set([
  'BAD_REQUEST',
  'FORBIDDEN',
  'NOT_FOUND',
  'CONFLICT',
  'GONE',
  'PAYLOAD_TOO_LARGE',
  'UNSUPPORTED_MEDIA_TYPE',
  'UNPROCESSABLE_CONTENT',
]);

/** For the responses of a proxy. Its 404 or 410 says nothing about an item, so those count as an outage. */
const ERROR_CODE_BY_STATUS: Record<number, string> = {
  403: 'FORBIDDEN',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'TOO_MANY_REQUESTS',
};

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  NETWORK_ERROR: 'Can’t reach Streetglow. Check your connection and try again.',
  UNAUTHORIZED: 'Sign in again to continue.',
  FORBIDDEN: 'Not allowed',
  NOT_FOUND: 'This is no longer available.',
  GONE: 'This is no longer available.',
  PAYLOAD_TOO_LARGE: 'This is too large to upload.',
  TOO_MANY_REQUESTS: 'Too many attempts. Wait a little and try again.',
  SERVICE_UNAVAILABLE: 'Streetglow is having trouble right now. Try again in a moment.',
};

/** Returns the server's error code, `NETWORK_ERROR` or `UNKNOWN`. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ORPCError) return error.code;
  if (error instanceof MalformedResponseError)
    return ERROR_CODE_BY_STATUS[error.response.status] ?? 'SERVICE_UNAVAILABLE';
  return error instanceof NetworkError ? 'NETWORK_ERROR' : 'UNKNOWN';
}

export function isPermanentError(error: unknown): boolean {
  return PERMANENT_ERROR_CODES.has(getErrorCode(error));
}

/** Returns the text that the user sees. `overrides` maps error codes to text that fits one screen better. */
export function getErrorMessage(error: unknown, overrides?: Record<string, string>): string {
  return getErrorCodeMessage(getErrorCode(error), overrides);
}

export function getErrorCodeMessage(errorCode: string, overrides: Record<string, string> = {}): string {
  return overrides[errorCode] ?? MESSAGE_BY_ERROR_CODE[errorCode] ?? 'Something went wrong. Try again.';
}

/** For work that has no screen and is retried later. Network and server errors are expected there, and not logged. */
export function logBackgroundError(error: unknown): void {
  // Sign-out cancels the queries in flight.
  if (error instanceof CancelledError) return;
  if (getErrorCode(error) === 'UNKNOWN') console.warn('background work failed', error);
}
