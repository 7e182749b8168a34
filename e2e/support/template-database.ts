import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase, getDatabaseUrl, hasDatabase, prepareDatabase } from '@streetglow/dev/database.ts';
import { Client } from 'pg';

/** A seeded database and its media, which each test copies. */
export type Template = { databaseUrl: string; mediaDirectory: string };

type TemplateOptions = {
  name: string;
  /** Glob patterns, relative to the repository, of the demo files that determine the content. */
  inputPatterns: string[];
  /** Any other value that determines the content. */
  inputValue?: string;
  seedData(template: Template): Promise<void>;
};

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const MEDIA_ROOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data/templates');
/** The production code through which the data passes. `E2E_IGNORE_PIPELINE_CHANGES` leaves it out of the hash. */
const PIPELINE_PATTERNS = [
  'apps/server/src/features/{activities,glow,places,streets}/*.ts',
  'dev/{simulation,streets}/*.ts',
  'packages/{core,street-graph}/src/**/*.ts',
];
/** A concurrent run may still use an older template. */
const RETAINED_TEMPLATE_COUNT = 5;

function computeInputHash({ inputPatterns, inputValue = '' }: TemplateOptions): string {
  const hash = createHash('sha256').update(REPOSITORY_DIRECTORY).update(inputValue);
  const pipelinePatterns = process.env.E2E_IGNORE_PIPELINE_CHANGES ? [] : PIPELINE_PATTERNS;
  const filePaths = globSync(['apps/server/migrations/*.sql', ...inputPatterns, ...pipelinePatterns], {
    cwd: REPOSITORY_DIRECTORY,
    exclude: ['**/*.test.ts'],
  });
  for (const filePath of filePaths.sort()) hash.update(readFileSync(path.join(REPOSITORY_DIRECTORY, filePath)));
  return hash.digest('hex').slice(0, 12);
}

async function hasTemplate({ databaseUrl, mediaDirectory }: Template): Promise<boolean> {
  return existsSync(mediaDirectory) && (await hasDatabase(databaseUrl));
}

async function deleteOldTemplates(client: Client, namePrefix: string): Promise<void> {
  const { rows } = await client.query<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1) order by oid desc offset $2',
    [namePrefix, RETAINED_TEMPLATE_COUNT],
  );
  for (const { datname } of rows) {
    await dropDatabase(getDatabaseUrl(datname));
    await rm(path.join(MEDIA_ROOT_DIRECTORY, datname), { recursive: true, force: true });
  }
}

/** Returns the template for the current inputs, and seeds it unless an earlier run has. */
export async function prepareTemplate(options: TemplateOptions): Promise<Template> {
  const namePrefix = `streetglow_template_${options.name}_`;
  const databaseName = namePrefix + computeInputHash(options);
  const template = {
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: path.join(MEDIA_ROOT_DIRECTORY, databaseName),
  };
  if (await hasTemplate(template)) return template;

  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    // Workers and concurrent runs wait here for the one that seeds.
    await client.query('select pg_advisory_lock(hashtext($1))', [namePrefix]);
    if (await hasTemplate(template)) return template;
    await dropDatabase(template.databaseUrl);
    await mkdir(template.mediaDirectory, { recursive: true });

    // The final name appears only after seeding, so an interrupted run leaves no partial template.
    const pendingName = `${namePrefix}pending`;
    const pendingUrl = getDatabaseUrl(pendingName);
    await dropDatabase(pendingUrl);
    await prepareDatabase(pendingUrl);
    await options.seedData({ ...template, databaseUrl: pendingUrl });
    await client.query(`alter database ${pendingName} rename to ${databaseName}`);
    await deleteOldTemplates(client, namePrefix);
    return template;
  } finally {
    await client.end();
  }
}
