import { deleteFailedJobsJob, purgeDeletedAccountsJob } from './features/account-deletion/deletion-jobs.ts';
import { retrimActivitiesJob } from './features/activities/retrim-job.ts';
import { deleteExpiredNoncesJob } from './features/apple/nonces.ts';
import { revokeAppleAuthorizationJob } from './features/apple/revocation.ts';
import { deleteExpiredCredentialsJob } from './features/auth/auth-jobs.ts';
import { glowJobs } from './features/glow/glow-jobs.ts';
import { importJobs } from './features/imports/import-jobs.ts';
import { expireLiveLocationsJob } from './features/live/live-jobs.ts';
import { deleteMediaFilesJob, expireMediaJob } from './features/media/media-jobs.ts';
import { expireConnectionsJob } from './features/presence/presence.ts';
import { sendPushJob } from './features/push/push-jobs.ts';
import { sendReportReminderJob } from './features/reports/report-reminder.ts';
import type { Job } from './infrastructure/jobs.ts';
import { deleteExpiredRateLimitsJob } from './infrastructure/rate-limit.ts';

export const jobs: Job[] = [
  deleteExpiredCredentialsJob,
  deleteExpiredRateLimitsJob,
  retrimActivitiesJob,
  ...glowJobs,
  ...importJobs,
  expireLiveLocationsJob,
  deleteMediaFilesJob,
  expireMediaJob,
  expireConnectionsJob,
  sendPushJob,
  deleteExpiredNoncesJob,
  revokeAppleAuthorizationJob,
  purgeDeletedAccountsJob,
  deleteFailedJobsJob,
  sendReportReminderJob,
];
