import { createTemporaryDatabase, dropDatabase } from '@streetglow/dev/database.ts';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
