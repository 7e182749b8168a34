import { randomUUID } from 'node:crypto';
import type { AnyProcedureContract } from '@orpc/contract';
import { getOpenAPIMeta } from '@orpc/openapi';
import { contract } from '@streetglow/api/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /config',
  'POST /auth/send-code',
  'POST /auth/verify-code',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/apple/nonce',
  'POST /auth/apple',
];
/** Their bodies are bytes, so they are outside the contract. */
const MEDIA_ROUTES = ['POST /media', 'GET /media/{key}'];

const server = await startTestServer();

function listContractRoutes() {
  const procedures = Object.values(contract).flatMap((group) => Object.values<AnyProcedureContract>(group));
  return procedures.map((procedure) => {
    const { method, path } = getOpenAPIMeta(procedure)!;
    return `${method} ${path}`;
  });
}

const privateRoutes = [...listContractRoutes(), ...MEDIA_ROUTES].filter((route) => !PUBLIC_ROUTES.includes(route));

it.each(privateRoutes)('%s answers 401 when signed out', async (route) => {
  const [method, path = ''] = route.split(' ');

  const response = await fetch(server.url + path.replaceAll(/\{\w+\}/g, randomUUID()), { method });

  expect(response.status).toBe(401);
});
