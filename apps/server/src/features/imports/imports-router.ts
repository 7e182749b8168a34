import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { setImportVisibility, stopImport } from './import-edits.ts';
import { findLatestImport, listImportResults } from './import-queries.ts';

const procedures = authenticatedProcedures.imports;

export const importsRouter = {
  getLatestImport: procedures.getLatestImport.handler(async ({ context: { database, userId } }) => ({
    latestImport: await findLatestImport(database, userId),
  })),

  listResults: procedures.listResults.handler(({ context: { database, userId }, input }) =>
    listImportResults(database, userId, input),
  ),

  setVisibility: procedures.setVisibility.handler(({ context, input }) =>
    setImportVisibility(context, context.userId, input),
  ),

  stopImport: procedures.stopImport.handler(({ context: { database, userId }, input }) =>
    stopImport(database, userId, input.id),
  ),
};
