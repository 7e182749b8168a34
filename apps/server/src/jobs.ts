import { retrimActivitiesJob } from './features/activities/retrim-job.ts';
import { deleteExpiredCredentialsJob } from './features/auth/auth-jobs.ts';
import { glowJobs } from './features/glow/glow-jobs.ts';
import type { Job } from './infrastructure/jobs.ts';
import { deleteExpiredRateLimitsJob } from './infrastructure/rate-limit.ts';

export const jobs: Job[] = [deleteExpiredCredentialsJob, deleteExpiredRateLimitsJob, retrimActivitiesJob, ...glowJobs];
