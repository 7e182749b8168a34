import { createORPCClient } from '@orpc/client';
import type { RouterContractClient } from '@orpc/contract';
import { ResponseValidationLinkPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi/fetch';
import { contract } from './contract.ts';

export type ApiClient = RouterContractClient<typeof contract>;

export type RequestSender = (url: string, init: RequestInit) => Promise<Response>;

/** Creates a client that validates each response against the contract. */
export function createApiClient(apiUrl: string, sendRequest: RequestSender): ApiClient {
  const link = new OpenAPILink(contract, {
    origin: apiUrl,
    fetch: (url, init) => sendRequest(url, init),
    plugins: [new ResponseValidationLinkPlugin(contract)],
  });
  return createORPCClient(link);
}

export function addSessionToken(init: RequestInit, sessionToken: string): RequestInit {
  const headers = new Headers(init.headers);
  headers.set('authorization', `Bearer ${sessionToken}`);
  return { ...init, headers };
}
