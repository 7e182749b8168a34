import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { deleteImport, setImportVisibility } from './import-edits.ts';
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

  deleteImport: procedures.deleteImport.handler(({ context: { database, userId }, input }) =>
    deleteImport(database, userId, input.id),
  ),
};
