import { CodedError, getErrorCode, type GroupEntry, type SharedExpenseInput } from '@libreta/domain';
import type { SyncClient } from '../../../sync';
import { refreshGroups } from './group-api';

const WRITE_TIMEOUT_MS = 8_000;

/** Sends a write that is never queued: without a response it rejects with `groups_offline`. */
export async function sendGroupWrite<Result = void>(
  { api }: SyncClient,
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: unknown,
): Promise<Result> {
  try {
    return await api.request<Result>(method, path, { body, timeoutMs: WRITE_TIMEOUT_MS });
  } catch (cause) {
    if (getErrorCode(cause) !== 'offline') throw cause;
    throw new CodedError('groups_offline', `${method} ${path} needs a connection`, { cause });
  } finally {
    // Also after a refusal, which usually means that the screen shows an outdated group.
    refreshGroups();
  }
}

/** Adds `expense`, or edits the stored `version` of it. Resolves to null, or to another member's conflicting edit. */
export async function saveSharedExpense(
  client: SyncClient,
  groupId: string,
  expense: SharedExpenseInput,
  version?: number,
): Promise<GroupEntry | null> {
  const collectionPath = `/groups/${groupId}/expenses`;
  const expensePath = `${collectionPath}/${expense.id}`;
  try {
    await (version
      ? sendGroupWrite(client, 'PUT', expensePath, { ...expense, version })
      : sendGroupWrite(client, 'POST', collectionPath, expense));
    return null;
  } catch (error) {
    const code = getErrorCode(error);
    // An earlier attempt was stored but its response was lost, and the draft has changed since.
    if (code === 'entry_exists') return saveSharedExpense(client, groupId, expense, 1);
    if (code === 'expense_changed') return client.api.request('GET', expensePath);
    throw error;
  }
}
