import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { checkExportRateLimit } from './export-routes.ts';
import { getExportSummary } from './export-summary.ts';

const procedures = authenticatedProcedures.export;

export const exportRouter = {
  getSummary: procedures.getSummary.handler(({ context: { database, userId } }) => getExportSummary(database, userId)),

  prepareDownload: procedures.prepareDownload.handler(async ({ context }) => {
    await checkExportRateLimit(context, context.userId);
    return getExportSummary(context.database, context.userId);
  }),
};
