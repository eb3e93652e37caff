import { deleteExpiredSessions } from '../auth/sessions';
import { exportCalendar } from '../calendar/export-calendar';
import { resumeCalendarExports } from '../calendar/export-requests';
import { revokeCalendarGrant } from '../calendar/links';
import type { ServerDependencies } from '../create-server';
import { deleteExpiredRateLimits } from '../http/rate-limit';

/** A handler may run more than once for one payload, so it must be idempotent. */
export type JobHandler<Payload = never> = (dependencies: ServerDependencies, payload: Payload) => Promise<unknown>;

export const JOB_HANDLERS: Record<string, JobHandler> = {
  delete_expired_rate_limits: deleteExpiredRateLimits,
  delete_expired_sessions: deleteExpiredSessions,
  export_calendar: exportCalendar,
  resume_calendar_exports: resumeCalendarExports,
  revoke_calendar_grant: revokeCalendarGrant,
};

/** graphile-worker crontab lines, in UTC. Each tick enqueues one job however many API processes run. */
export const JOB_SCHEDULE = [
  '17 * * * * delete_expired_rate_limits',
  '23 7 * * * delete_expired_sessions',
  '*/15 * * * * resume_calendar_exports',
];
