import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { createReport } from './reports.ts';

const procedures = authenticatedProcedures.reports;

export const reportsRouter = {
  create: procedures.create.handler(({ context, input }) => createReport(context, context.userId, input)),
};
