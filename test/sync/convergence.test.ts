import { DEFAULT_TIME_ZONE, ENTITY_NAMES, getDateInTimeZone } from '@libreta/domain';
import { selectRecords } from '@libreta/server/sync/entity-tables';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server';
import { EDITS, INVARIANTS } from './models';
import { createSimulation, NETWORK_FAULTS } from './simulation';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 30);
const MAX_STEP_COUNT = Number(process.env.SYNC_STEP_COUNT ?? 90);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const testServer = await createTestServer({ pullPageSize: 9 });

const editArbitrary = fc.record({ editName: fc.constantFrom(...Object.keys(EDITS)), choice: fc.nat(999) });
const faultArbitrary = fc.record({ fault: fc.constantFrom(...NETWORK_FAULTS), edit: editArbitrary });
const actionArbitrary = fc.oneof(
  { weight: 12, arbitrary: editArbitrary.map((edit) => ({ kind: 'edit', ...edit })) },
  { weight: 5, arbitrary: fc.array(faultArbitrary, { maxLength: 3 }).map((faults) => ({ kind: 'sync', faults })) },
  { weight: 2, arbitrary: fc.nat(24 * 12).map((hourCount) => ({ kind: 'advanceClock', hourCount })) },
  { weight: 1, arbitrary: fc.constant({ kind: 'restart' }) },
);
const stepArbitrary = fc.tuple(actionArbitrary, fc.nat(2)).map(([action, deviceIndex]) => ({ ...action, deviceIndex }));

/** Resolves to the entities that a user edited in any of the histories. */
async function checkHistories(deviceCount, historyCount) {
  const editedEntities = new Set();
  const clockErrorsArbitrary = fc.array(fc.constantFrom(0, 0, -3, 30, -24 * 40, 24 * 40), {
    minLength: deviceCount,
    maxLength: deviceCount,
  });
  const historyArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
  const property = fc.asyncProperty(clockErrorsArbitrary, historyArbitrary, async (clockErrorsHours, steps) => {
    const simulation = await createSimulation(testServer, clockErrorsHours);
    for (const step of steps) await simulation.runStep(step);
    await simulation.syncAllDevices();

    const serverRecords = {};
    for (const entity of ENTITY_NAMES)
      serverRecords[entity] = await selectRecords(testServer.database, simulation.user.id, entity);
    const today = getDateInTimeZone(testServer.clock.nowMs, DEFAULT_TIME_ZONE);
    for (const checkInvariant of INVARIANTS) await checkInvariant({ ...simulation, serverRecords, today });
    for (const { entity } of simulation.userWrites) editedEntities.add(entity);
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: historyCount,
    unbiased: true,
    endOnFailure: !process.env.SYNC_SHRINK,
  });
  return editedEntities;
}

const options = { timeout: 120_000 + HISTORY_COUNT * 5_000 };
it('holds every invariant across random histories of three devices, which edit every entity', options, async () => {
  expect(await checkHistories(3, HISTORY_COUNT)).toEqual(new Set(ENTITY_NAMES));
});
it('holds every invariant across random histories of one device', options, () =>
  checkHistories(1, Math.ceil(HISTORY_COUNT / 5)),
);
