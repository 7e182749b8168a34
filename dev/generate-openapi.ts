import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { generateOpenApiDocument, OPENAPI_FILE_PATH } from './openapi-document.ts';

const json = JSON.stringify(await generateOpenApiDocument());
const formatOptions = { ...(await resolveConfig(OPENAPI_FILE_PATH)), filepath: OPENAPI_FILE_PATH };
await writeFile(OPENAPI_FILE_PATH, await format(json, formatOptions));
