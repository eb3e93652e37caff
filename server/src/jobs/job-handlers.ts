import { deleteExpiredSessions } from '../auth/sessions';
import { exportCalendar } from '../calendar/export-calendar';
import { resumeCalendarExports } from '../calendar/export-requests';
import { revokeCalendarGrant } from '../calendar/links';
import type { ServerDependencies } from '../create-server';
import { syncShareMovements } from '../groups/share-movements';
import { deleteExpiredRateLimits } from '../http/rate-limit';
import { enqueueDueRules } from '../recurring/enqueue-due-rules';
import { postDueRules } from '../recurring/post-due-rules';

/** A handler may run more than once for one payload, so it must be idempotent. */
export type JobHandler<Payload = never> = (dependencies: ServerDependencies, payload: Payload) => Promise<unknown>;

export const JOB_HANDLERS: Record<string, JobHandler> = {
  delete_expired_rate_limits: deleteExpiredRateLimits,
  delete_expired_sessions: deleteExpiredSessions,
  enqueue_due_rules: enqueueDueRules,
  export_calendar: exportCalendar,
  post_due_rules: postDueRules,
  resume_calendar_exports: resumeCalendarExports,
  revoke_calendar_grant: revokeCalendarGrant,
  sync_share_movements: syncShareMovements,
};

/** graphile-worker crontab lines, in UTC. Each tick enqueues one job however many API processes run. */
export const JOB_SCHEDULE = [
  // Hourly, because each user's day starts in their own time zone.
  '5 * * * * enqueue_due_rules',
  '17 * * * * delete_expired_rate_limits',
  '23 7 * * * delete_expired_sessions',
  '*/15 * * * * resume_calendar_exports',
];
