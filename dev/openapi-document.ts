import path from 'node:path';
import type { JsonSchema, JsonSchemaConverter } from '@orpc/json-schema';
import { OpenAPIGenerator, type OpenAPIDocument } from '@orpc/openapi';
import { contract } from '@streetglow/api/contract';
import type { Type } from 'arktype';

export const OPENAPI_FILE_PATH = path.join(import.meta.dirname, '../docs/openapi.json');

const PUBLIC_PATH_PATTERN = /^\/(?:health$|config$|auth\/)/;

/** oRPC's own converter drops a whole schema that has a predicate or a morph. This one drops only that constraint. */
const schemaConverter: JsonSchemaConverter = {
  condition: (schema) => schema?.['~standard'].vendor === 'arktype',
  convert(schema, direction) {
    const { in: inputType, out: outputType } = schema as Type;
    const jsonSchema = (direction === 'input' ? inputType : outputType).toJsonSchema({
      dialect: null,
      fallback: ({ base }) => base,
    });
    return [jsonSchema as JsonSchema, false];
  },
};

export async function generateOpenApiDocument(): Promise<OpenAPIDocument<'3.1.1'>> {
  const document = await new OpenAPIGenerator({ converters: [schemaConverter] }).generate(contract, {
    version: '3.1.1',
    base: {
      info: {
        title: 'Streetglow API',
        version: '1.0.0',
        description: 'The JSON routes. api.md describes errors, file transfers and the WebSocket.',
      },
      security: [{ sessionToken: [] }],
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });
  for (const [routePath, pathItem] of Object.entries(document.paths ?? {})) {
    const operation = pathItem.get ?? pathItem.post;
    if (operation && PUBLIC_PATH_PATTERN.test(routePath)) operation.security = [];
  }
  return document;
}
