import path from 'node:path';
import { Cli } from 'kysely-codegen';
import { createTemporaryDatabase, dropDatabase } from './database.ts';

const databaseUrl = await createTemporaryDatabase();
try {
  await new Cli().generate({
    url: databaseUrl,
    dialect: 'postgres',
    camelCase: true,
    excludePattern: '(graphile_worker.*|public.(spatial_ref_sys|geometry_columns|geography_columns))',
    outFile: path.join(import.meta.dirname, '../apps/server/src/infrastructure/database-types.ts'),
  });
} finally {
  await dropDatabase(databaseUrl);
}
