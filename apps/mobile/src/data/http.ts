import type { Connectivity } from '../platform/device-state.ts';
import { NetworkError } from './errors.ts';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves once the whole body has arrived, so that an interrupted body is a `NetworkError` too. */
export async function sendWithTimeout(connectivity: Connectivity, url: string, init: RequestInit): Promise<Response> {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
  try {
    const response = await connectivity.sendRequest(url, { ...init, signal });
    const body = await response.text();
    // After an abort, Expo's `text()` on Android resolves with the part that has arrived.
    if (signal.aborted) throw new Error('signal was aborted while the body was read');
    return new Response(body === '' ? null : body, { status: response.status, headers: response.headers });
  } catch (error) {
    const reason = timeoutSignal.aborted ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'got no response';
    throw new NetworkError(`request ${reason}`, { cause: error });
  }
}
