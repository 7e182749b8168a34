import { randomBytes } from 'node:crypto';
import { dropDatabase, getDatabaseUrl, runAdminQuery } from '@streetglow/dev/database.ts';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from './logger.ts';
import { migrateDatabase } from './migrations.ts';

it('lets three instances migrate an empty database at once', async () => {
  const databaseName = `streetglow_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await runAdminQuery(`create database ${databaseName}`);
  onTestFinished(() => dropDatabase(databaseUrl));

  const migrations = Array.from({ length: 3 }, () => migrateDatabase(databaseUrl, createLogger('error')));

  expect(await Promise.allSettled(migrations)).toMatchObject(Array(3).fill({ status: 'fulfilled' }));
});
