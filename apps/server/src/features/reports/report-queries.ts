import type { Selectable } from 'kysely';
import { ConfigurationError } from '../../infrastructure/command.ts';
import type { Reports } from '../../infrastructure/database-types.ts';
import type { Database } from '../../infrastructure/database.ts';

export type Report = Selectable<Reports> & { reporterHandle: string | null; reportedHandle: string | null };

/** Oldest first. */
export function listOpenReports(database: Database): Promise<Report[]> {
  return queryReports(database, { isOpen: true });
}

export async function getReport(database: Database, reportId: number): Promise<Report> {
  const [report] = await queryReports(database, { 'reports.id': reportId });
  if (!report) throw new ConfigurationError(`Report ${reportId} does not exist. Run "npm run moderate -- list".`);
  return report;
}

/** Leaves out the reports of a deleted account, whose rows a job removes later. */
function queryReports(database: Database, filter: { isOpen: true } | { 'reports.id': number }): Promise<Report[]> {
  return database
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as reported', 'reported.id', 'reports.reportedUserId')
    .selectAll('reports')
    .select(['reporter.handle as reporterHandle', 'reported.handle as reportedHandle'])
    .where((expression) => expression.and(filter))
    .where('reporter.deletedAt', 'is', null)
    .where('reported.deletedAt', 'is', null)
    .orderBy('reports.id')
    .execute();
}
