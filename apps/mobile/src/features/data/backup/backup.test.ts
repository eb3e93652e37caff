import { randomUUID } from 'node:crypto';
import { createBudgetId, ENTITY_NAMES } from '@libreta/domain';
import { parseBackup } from '@libreta/domain/backup';
import { expect, it } from 'vitest';
import {
  buildCategory,
  buildDebt,
  buildMovement,
  buildNote,
  buildRule,
  buildTask,
  buildTemplate,
} from '../../../../../../test/support/records';
import { createTestDevice } from '../../../../../../test/support/test-device';
import { createTestServer } from '../../../../../../test/support/test-server';
import { createRecordRepository } from '../../../database';
import { sumMovements } from '../../movements/read-movements';
import { createBackup } from './create-backup';
import { restoreBackup } from './restore-backup';

const testServer = await createTestServer();
const TIMESTAMP = '2027-03-15T12:00:00.000Z';

async function createDevice(language = 'en') {
  const device = await createTestDevice(testServer, await testServer.signIn(undefined, { language }));
  await device.runSync();
  return device;
}

const readBackupText = (device) => createBackup(device, device.user.id);
const restoreText = async (device, text) => restoreBackup(device, device.user.id, parseBackup(text));
const findCategory = async (device, name) =>
  (await device.listLiveRecords('categories')).find((category) => category.name === name);

async function createPopulatedDevice() {
  const device = await createDevice();
  const saveRecord = (entity, fields) => device.saveRecord(entity, { id: randomUUID(), ...fields });
  const { id: categoryId } = await findCategory(device, 'Food');
  await device.updateRecord('categories', categoryId, { name: 'Eating' });
  await device.updateRecord('categories', (await findCategory(device, 'Health')).id, { deleted: true });
  await device.updateRecord('preferences', device.user.id, { theme: 'dark', defaultCurrency: 'USD' });
  await saveRecord('movements', buildMovement({ categoryId }));
  await saveRecord('movements', buildMovement({ categoryId: (await saveRecord('categories', buildCategory())).id }));

  const rule = await saveRecord('recurringRules', buildRule({ template: buildTemplate({ categoryId }) }));
  const postings = (await device.listRecords('movements')).filter(({ recurringRuleId }) => recurringRuleId === rule.id);
  await device.updateRecord('movements', postings[0].id, { deleted: true });
  await device.updateRecord('movements', postings[1].id, { amountMinor: 7 });
  await saveRecord('recurringRules', buildRule({ deleted: true, endDate: '2027-02-15' }));
  await saveRecord('debts', buildDebt({ status: 'paid', paidAt: TIMESTAMP }));
  const budget = { categoryId, currency: 'ARS', amountMinor: 100 };
  await saveRecord('budgets', { ...budget, id: createBudgetId(device.user.id, budget) });

  await saveRecord('tasks', buildTask({ repeat: 'weekly', status: 'done', completedAt: TIMESTAMP }));
  await saveRecord('tasks', buildTask({ repeat: 'daily', deleted: true, skippedAt: TIMESTAMP }));
  const folder = await saveRecord('noteFolders', { name: 'Home', color: '#2557D6' });
  await saveRecord('notes', buildNote({ folderId: folder.id }));
  await saveRecord('notes', buildNote({ title: 'Deleted secret', deleted: true }));
  const points = [{ lat: -34.6037, lng: -58.3816, t: 1 }];
  await saveRecord('walks', { startedAt: TIMESTAMP, endedAt: TIMESTAMP, distanceM: 1, durationS: 1, points });
  await saveRecord('mealEntries', { date: '2027-03-15', meal: 'lunch', name: 'Puré', kcal: 200, source: 'manual' });
  await device.runSync();
  testServer.clock.nowMs += 60_000;
  return device;
}

/** Live records and totals, with the ids that belong to one account replaced by names. */
async function readComparableData(device, omittedFields = []) {
  const data = { sums: await sumMovements(device.database.reader, {}) };
  const names = new Map((await device.listRecords('categories')).map(({ id, name }) => [id, name]));
  for (const entity of ENTITY_NAMES) {
    const accountFields = ['preferences', 'categories', 'budgets'].includes(entity) ? ['id', 'updatedAt'] : [];
    const replaceValue = (field, value) =>
      [...accountFields, ...omittedFields].includes(field) ? undefined : (names.get(value) ?? value);
    const records = JSON.parse(JSON.stringify(await device.listLiveRecords(entity), replaceValue));
    data[entity] = new Map(records.map((record, index) => [record.id ?? record.name ?? index, record]));
  }
  return data;
}

it('restores every entity into an empty account, and adds nothing the second time', async () => {
  const [sourceDevice, targetDevice] = [await createPopulatedDevice(), await createDevice('es')];
  const text = await readBackupText(sourceDevice);
  expect(ENTITY_NAMES.filter((entity) => parseBackup(text).records[entity].length === 0)).toEqual([]);
  expect(text).not.toContain('Deleted secret');

  await restoreText(targetDevice, text);
  expect(await restoreText(targetDevice, text)).toBe(0);
  await targetDevice.runSync();
  expect(await targetDevice.countOutboxEntries()).toEqual({ unsentCount: 0, rejectedCount: 0 });
  expect(await readComparableData(targetDevice)).toEqual(await readComparableData(sourceDevice));
  expect([await restoreText(targetDevice, text), await restoreText(sourceDevice, text)]).toEqual([0, 0]);
});

it('brings back what was deleted since, generated records included', async () => {
  const device = await createPopulatedDevice();
  const expectedData = await readComparableData(device, ['updatedAt']);
  const text = await readBackupText(device);
  for (const entity of ENTITY_NAMES.filter((name) => name !== 'preferences')) {
    const ids = (await device.listLiveRecords(entity)).map(({ id }) => id);
    await device.writeRecords((writer) => writer.deleteRecords(entity, ids));
  }
  await device.runSync();
  await restoreText(device, text);
  await device.runSync();
  expect(await readComparableData(device, ['updatedAt'])).toEqual(expectedData);
  expect(await restoreText(device, text)).toBe(0);
});

it('keeps what was added or edited since', async () => {
  const device = await createDevice();
  const { id } = await device.saveRecord('notes', buildNote());
  const text = await readBackupText(device);
  await device.updateRecord('notes', id, { title: 'Edited' });
  await device.saveRecord('notes', buildNote({ title: 'Added' }));
  expect(await restoreText(device, text)).toBe(0);
  expect((await device.listLiveRecords('notes')).map(({ title }) => title).sort()).toEqual(['Added', 'Edited']);
});

it('merges into an account in use without deleting or repeating its categories', async () => {
  const [sourceDevice, targetDevice] = [await createPopulatedDevice(), await createDevice()];
  const category = await targetDevice.saveRecord('categories', buildCategory());
  await targetDevice.saveRecord(
    'movements',
    buildMovement({ categoryId: (await findCategory(targetDevice, 'Health')).id }),
  );
  await restoreText(targetDevice, await readBackupText(sourceDevice));
  expect(await targetDevice.listLiveRecords('categories')).toHaveLength(16);
  expect(await sumMovements(targetDevice.database.reader, { categoryId: category.id })).toMatchObject([
    { movementCount: 1 },
  ]);
});

it('leaves a group share to the server, and restores it elsewhere as an ordinary movement', async () => {
  const [sourceDevice, targetDevice] = [await createDevice(), await createDevice()];
  const share = { ...(await sourceDevice.saveRecord('movements', buildMovement())), groupId: randomUUID() };
  const storeAsPulled = (movement) =>
    sourceDevice.database.runTransaction((transaction) =>
      createRecordRepository(transaction).upsertRecords('movements', [movement]),
    );
  await storeAsPulled(share);
  const text = (await readBackupText(sourceDevice)).replace('"calendarLinked":false', '"calendarLinked":true');
  await storeAsPulled({ ...share, deleted: true });

  expect([await restoreText(sourceDevice, text), await restoreText(targetDevice, text)]).toEqual([0, 1]);
  expect(await targetDevice.listLiveRecords('movements')).toEqual([{ ...share, groupId: null }]);
  expect(await targetDevice.listLiveRecords('preferences')).toMatchObject([{ calendarLinked: false }]);
});

it('refuses a damaged, oversized or newer backup and writes nothing', async () => {
  const [sourceDevice, targetDevice] = [await createPopulatedDevice(), await createDevice()];
  const text = await readBackupText(sourceDevice);
  const excessRules = Array.from({ length: 500 }, () => JSON.stringify(buildRule()));
  for (const [code, alteredText] of [
    ['backup_invalid', text.slice(0, -20)],
    ['backup_invalid', '[]'],
    ['backup_invalid', text.replace('"kcal":200', '"kcal":"many"')],
    ['backup_invalid', text.replace('"notes":[', '"notes":[null,')],
    ['too_many_rules', text.replace('"recurringRules":[', `"recurringRules":[${excessRules.join()},`)],
    ['backup_invalid', text.replace('<p>leche</p>', 'a'.repeat(1024 * 1024 + 1))],
    ['backup_too_new', text.replace('"version":1', '"version":2')],
    ['backup_too_new', text.replace('"walks":', '"swims":')],
    ['backup_too_new', text.replace('"kcal":200', '"kcal":200,"sodiumMg":1')],
  ]) {
    await expect(restoreText(targetDevice, alteredText)).rejects.toMatchObject({ code });
  }
  expect(await targetDevice.countOutboxEntries()).toEqual({ unsentCount: 0, rejectedCount: 0 });
});
