import { run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { ServerDependencies } from '../create-server';
import { summarizeError } from '../logger';
import { JOB_HANDLERS, JOB_SCHEDULE, type JobHandler } from './job-handlers';
import { createJobLogger } from './job-logger';

const JOB_CONCURRENCY = 3;

function createTask(handler: JobHandler, dependencies: ServerDependencies): Task {
  return async (payload) => {
    await handler(dependencies, payload as never).catch((error: unknown) => {
      // graphile-worker logs and stores the message, and the original one can quote user text or tokens.
      throw new Error(JSON.stringify(summarizeError(error)));
    });
  };
}

export function createRunnerOptions(dependencies: ServerDependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(JOB_HANDLERS).map(([name, handler]) => [name, createTask(handler, dependencies)]),
    ),
  };
}

export function startJobRunner(dependencies: ServerDependencies): Promise<Runner> {
  return run({ ...createRunnerOptions(dependencies), concurrency: JOB_CONCURRENCY, crontab: JOB_SCHEDULE.join('\n') });
}
