import type { Connectivity } from '../platform/device-state.ts';
import { NetworkError } from './errors.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export async function sendWithTimeout(connectivity: Connectivity, url: string, init: RequestInit): Promise<Response> {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
  try {
    return await connectivity.sendRequest(url, { ...init, signal });
  } catch (error) {
    const reason = timeoutSignal.aborted ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'got no response';
    throw new NetworkError(`request ${reason}`, { cause: error });
  }
}
