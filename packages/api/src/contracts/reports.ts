import { createTextSchema, defineRoute, idSchema, type } from '../schema.ts';

export const MAX_REPORT_DETAILS_CHARACTERS = 1000;

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportTargetSchema = type({ targetKind: "'post' | 'message' | 'user'", targetId: idSchema });
export type ReportTarget = typeof reportTargetSchema.infer;

const newReportSchema = reportTargetSchema.merge({
  reason: type.enumerated(...REPORT_REASONS),
  'details?': createTextSchema(MAX_REPORT_DETAILS_CHARACTERS),
});
export type NewReport = typeof newReportSchema.infer;

export const reportsContract = {
  create: defineRoute('POST', '/reports', 'Report a post, a message or a user').input(newReportSchema),
};
