import type { EntityName, EntityRecord } from '@libreta/domain';
import type { SkipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ENTITY_TABLES, findLiveRecord } from '../database';
import type { QueryResult } from './queries';
import { defineUnsharedQuery } from './unshared-query';

/** Returns the hook that reads one record of `entity` by id; its data is null for an absent or deleted record. */
export function defineRecordQuery<Name extends EntityName>(
  entity: Name,
): (id: string | SkipToken) => QueryResult<EntityRecord<Name> | null> {
  return defineUnsharedQuery(`${entity}.record`, [ENTITY_TABLES[entity]], ({ database }, id: string) =>
    findLiveRecord(database.reader, entity, id),
  );
}

/** Returns `existingId`, or an id drawn when the form opens, so that saving twice writes one record. */
export function useRecordId(existingId?: string): string {
  const [newId] = useState(() => randomUUID());
  return existingId ?? newId;
}
