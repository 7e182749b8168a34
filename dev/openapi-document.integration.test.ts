import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { startTestServer } from '../apps/server/test/test-server.ts';
import { generateOpenApiDocument, OPENAPI_FILE_PATH } from './openapi-document.ts';

const server = await startTestServer();
const document = await generateOpenApiDocument();
const operations = Object.entries(document.paths!).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security }]) => ({ method: method.toUpperCase(), path, security })),
);

it('matches docs/openapi.json', async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE_PATH, 'utf8'));

  expect(storedDocument, 'docs/openapi.json is stale: run `npm run generate:openapi`').toEqual(document);
});

it.each(operations)('states whether $method $path needs a session token', async ({ method, path, security }) => {
  const response = await fetch(server.url + path.replaceAll(/\{\w+\}/g, randomUUID()), { method });

  expect(security ?? document.security).toEqual(response.status === 401 ? [{ sessionToken: [] }] : []);
});
