import type { Job } from '../../infrastructure/jobs.ts';
import { listOpenReports } from './report-queries.ts';

/** The terms promise a review within 24 hours. The mail holds no user data. */
export const sendReportReminderJob: Job = {
  name: 'sendReportReminder',
  cronSchedule: '0 */6 * * *',
  async run({ database, mailer, settings }) {
    const reportCount = (await listOpenReports(database)).length;
    if (reportCount === 0) return;

    await mailer.sendMail({
      to: settings.contactEmail,
      subject: `Open Streetglow reports: ${reportCount}`,
      text: 'To review them, run: npm run moderate -- list\n',
    });
  },
};
