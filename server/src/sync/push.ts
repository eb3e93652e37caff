import {
  appendChanges,
  completeRecord,
  createBatchValidator,
  ENTITY_DEFINITIONS,
  ENTITY_NAMES,
  EPOCH_TIMESTAMP,
  indexById,
  isRecordId,
  RECORD_GENERATORS,
  reconcileSources,
  type EntityName,
  type EntityRecord,
  type PushResponse,
  type RejectedRecord,
} from '@libreta/domain';
import type { ServerContext } from '../context';
import { resolveByLastWrite, type PushedVersion, type PushRule } from './push-rule';
import { PUSH_RULES } from './push-rules';
import { writeUserRecords, type RecordWriter } from './record-writer';
import { assertStoredSize } from './stored-size-limit';

/** A push whose envelope is valid and whose records are not yet validated. */
export interface ReceivedPush {
  deviceId: string;
  changes: Record<string, unknown[]>;
}

/** Bounds the unvalidated text that each rejection repeats. */
const MAX_ECHO_LENGTH = 64;

function getInputId(input: unknown): string | null {
  const id = (input as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id.slice(0, MAX_ECHO_LENGTH) : null;
}

/** Returns the newest valid version of each id, and appends the invalid ones to `rejectedRecords`. */
async function validateVersions<Name extends EntityName>(
  writer: RecordWriter,
  entity: Name,
  inputs: unknown[],
  rejectedRecords: RejectedRecord[],
): Promise<PushedVersion<EntityRecord<Name>>[]> {
  const ids = inputs.map(getInputId).filter(isRecordId);
  await assertStoredSize(writer, entity, ids);
  const storedRecords = indexById(await writer.findRecords(entity, 'id', ids));
  const candidates = inputs.map((input) => {
    const id = getInputId(input);
    const storedRecord = storedRecords.get(id ?? '');
    return {
      id,
      input: input as object,
      storedRecord,
      pushedRecord: completeRecord(entity, input ?? {}, storedRecord),
    };
  });
  const pushedRecords = candidates.map(({ pushedRecord }) => pushedRecord);
  const listIssues = createBatchValidator(ENTITY_DEFINITIONS[entity].schema, pushedRecords);

  const versions = new Map<string, PushedVersion<EntityRecord<Name>>>();
  for (const version of candidates) {
    const { id, pushedRecord } = version;
    if (id === null) {
      rejectedRecords.push({ entity, id, code: 'id_invalid' });
      continue;
    }
    // The epoch marks generated records, which are never pushed.
    const code = pushedRecord.updatedAt === EPOCH_TIMESTAMP ? 'timestamp_invalid' : listIssues(pushedRecord)[0]?.code;
    if (code) rejectedRecords.push({ entity, id, code });
    else if (pushedRecord.updatedAt > (versions.get(id)?.pushedRecord.updatedAt ?? EPOCH_TIMESTAMP)) {
      versions.set(id, version);
    }
  }
  return [...versions.values()];
}

async function pushEntity<Name extends EntityName>(
  writer: RecordWriter,
  entity: Name,
  { deviceId, changes }: ReceivedPush,
  response: PushResponse,
): Promise<void> {
  const versions = await validateVersions(writer, entity, changes[entity] ?? [], response.rejectedRecords);
  if (versions.length === 0) return;
  const rule: PushRule<Name> | undefined = PUSH_RULES[entity];
  const resolutions = (await rule?.resolveVersions?.(versions, writer, deviceId)) ?? versions.map(resolveByLastWrite);
  for (const { id, rejectionCode, supersedingRecord } of resolutions) {
    if (rejectionCode) response.rejectedRecords.push({ entity, id, code: rejectionCode });
    if (supersedingRecord) appendChanges(response.supersededRecords, entity, [supersedingRecord]);
  }
  await writer.upsertRecords(
    entity,
    resolutions.flatMap(({ writes }) => writes ?? []),
  );

  const pushedIds = resolutions.map(({ id }) => id);
  if (RECORD_GENERATORS.some(({ sourceEntity }) => sourceEntity === entity)) {
    await reconcileSources(writer, entity, pushedIds, await writer.getToday());
  }
  await rule?.afterPush?.(writer, pushedIds);
}

/** Applies the valid records of `push` in one transaction and lists the others. */
export function applyPush(context: ServerContext, userId: string, push: ReceivedPush): Promise<PushResponse> {
  return writeUserRecords(context, userId, async (writer) => {
    const rejectedRecords = Object.entries(push.changes)
      .filter(([entity]) => !Object.hasOwn(ENTITY_DEFINITIONS, entity))
      .flatMap(([entity, inputs]) =>
        inputs.map((input) => ({
          entity: entity.slice(0, MAX_ECHO_LENGTH),
          id: getInputId(input),
          code: 'entity_unknown',
        })),
      );
    const response: PushResponse = { supersededRecords: {}, rejectedRecords, serverTime: '' };
    for (const entity of ENTITY_NAMES) await pushEntity(writer, entity, push, response);
    return { ...response, serverTime: new Date(context.getNowMs()).toISOString() };
  });
}
