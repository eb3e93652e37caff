import { CodedError } from '@libreta/domain';
import migrations from './migrations.generated.json';
import type { SqlExecutor } from './sql-connection';

/** Applies the migrations after `user_version`. The caller's transaction makes the whole upgrade atomic. */
export async function applyMigrations(execute: SqlExecutor): Promise<void> {
  const appliedCount = Number((await execute('pragma user_version', []))[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new CodedError('app_outdated', `user_version=${appliedCount} is above this build's ${migrations.length}`);
  }
  if (appliedCount === migrations.length) return;
  await execute([...migrations.slice(appliedCount).flat(), `pragma user_version = ${migrations.length}`].join(';\n'));
}
