import type { Clock } from '@streetglow/core/clock';
import { ConfigurationError } from '../../infrastructure/command.ts';
import type { Database } from '../../infrastructure/database.ts';
import { formatReport, quoteUserText } from './report-format.ts';
import { getReport, listOpenReports } from './report-queries.ts';
import { dismissReport, removeReportedContent, suspendReportedUser } from './report-resolution.ts';
import { reinstateUser } from './suspensions.ts';

type ModerationCommand =
  | { action: 'list' }
  | { action: 'reinstate'; handle: string }
  | { action: 'remove' | 'suspend' | 'dismiss'; reportId: number };

const USAGE =
  'Usage: npm run moderate -- list | remove REPORT_ID | suspend REPORT_ID | dismiss REPORT_ID | reinstate HANDLE';

export function parseModerationCommand([action, operand, ...extraArguments]: string[]): ModerationCommand {
  if (action === 'list' && operand === undefined) return { action };
  if (operand === undefined || extraArguments.length > 0) throw new ConfigurationError(USAGE);
  if (action === 'reinstate') return { action, handle: operand.replace(/^@/, '').toLowerCase() };
  if (action !== 'remove' && action !== 'suspend' && action !== 'dismiss') throw new ConfigurationError(USAGE);

  if (!/^\d{1,9}$/.test(operand)) {
    throw new ConfigurationError(
      `REPORT_ID must be an integer of at most 9 digits, received ${quoteUserText(operand)}`,
    );
  }
  return { action, reportId: Number(operand) };
}

/** Returns the text to print. */
export async function runModerationCommand(
  { database, clock }: { database: Database; clock: Clock },
  command: ModerationCommand,
): Promise<string> {
  if (command.action === 'list') {
    const reports = await listOpenReports(database);
    return reports.length === 0 ? 'No open reports.' : reports.map(formatReport).join('\n\n');
  }
  if (command.action === 'reinstate') {
    await reinstateUser(database, command.handle);
    return `Reinstated @${command.handle}.`;
  }

  const report = await getReport(database, command.reportId);
  switch (command.action) {
    case 'dismiss':
      await dismissReport(database, report);
      return `Dismissed report ${report.id}.`;
    case 'suspend':
      await suspendReportedUser(database, report, new Date(clock.getTimeMs()));
      return `Suspended @${report.reportedHandle}.`;
    case 'remove': {
      await removeReportedContent(database, report);
      if (report.targetKind !== 'user') return `Removed the ${report.targetKind} of @${report.reportedHandle}.`;
      const { reportedHandle: newHandle } = await getReport(database, report.id);
      return `Reset the profile of @${report.reportedHandle}, whose handle is now @${newHandle}.`;
    }
  }
}
