import { sql } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';

interface JobRequest {
  /** A key of `JOB_HANDLERS`. */
  name: string;
  payload: object;
  /** A waiting job with the same key is replaced. Keys must be distinct within one call. */
  key?: string;
  /** Jobs that share a queue run one at a time. */
  queueName?: string;
}

/** Enqueues through `queryRunner`, so that inside a transaction the jobs exist exactly when it commits. */
export async function enqueueJobs(queryRunner: QueryRunner, jobs: readonly JobRequest[]): Promise<void> {
  if (jobs.length === 0) return;
  await queryRunner.execute(sql`
    select graphile_worker.add_job(job.name, job.payload, queue_name := job."queueName", job_key := job.key)
    from json_to_recordset(${JSON.stringify(jobs)}) as job(name text, payload json, key text, "queueName" text)
  `);
}
