import { expect, it } from 'vitest';
import { buildChanges } from '../../../../test/api/support/valid-requests';
import { listJsonMutations } from '../../../../test/support/mutations';
import { buildMovement } from '../../../../test/support/records';
import { completeRecord, ENTITY_DEFINITIONS, ENTITY_NAMES } from '../sync/entities';
import { createBatchValidator } from './batch-validator';
import { listValidationIssues } from './validate';

it.each(ENTITY_NAMES)('finds the issues of the whole schema in each mutation of a record of %s', (entity) => {
  const { schema } = ENTITY_DEFINITIONS[entity];
  const validRecord = completeRecord(entity, buildChanges()[entity][0], undefined);
  for (const { label, text } of listJsonMutations(validRecord).filter(
    ({ text }) => text?.length < 10_000 && text.startsWith('{'),
  )) {
    const record = completeRecord(entity, JSON.parse(text), undefined);
    for (const otherRecord of [validRecord, record]) {
      const listIssues = createBatchValidator(schema, [...Array(50).fill(otherRecord), record]);
      expect(listIssues(record), label).toEqual(listValidationIssues(schema, record));
    }
  }
});

it('validates a constant field again when its rule depends on another field', () => {
  const records = [...Array(50).fill('expense'), 'usd_purchase'].map((type) =>
    completeRecord('movements', buildMovement({ type }), undefined),
  );
  expect(records.flatMap(createBatchValidator(ENTITY_DEFINITIONS.movements.schema, records))).toEqual([
    { path: 'counterAmountMinor', code: 'exchange_invalid' },
  ]);
});
