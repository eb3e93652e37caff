import { completeRecord, MAX_AMOUNT_MINOR, MAX_SYNC_BYTES, MAX_SYNC_RECORD_COUNT } from '@libreta/domain';
import { describe, expect, it } from 'vitest';
import {
  buildCategory,
  buildMealEntry,
  buildMovement,
  buildNote,
  buildRule,
  buildTask,
  buildWalk,
} from '../../../test/support/records';
import { createTestServer } from '../../../test/support/test-server';

const LATER_TIMESTAMP = '2027-02-01T12:00:00.000Z';
const { server, signIn } = await createTestServer();

describe('push', () => {
  it('keeps the later version, returns it for an earlier one, and ignores a repeat', async () => {
    const user = await signIn();
    const earlierVersion = buildMovement();
    const laterVersion = { ...earlierVersion, amountMinor: MAX_AMOUNT_MINOR, updatedAt: LATER_TIMESTAMP };
    await user.pushChanges({ movements: [laterVersion, earlierVersion] });
    const { nextCursor } = await user.requestBody('GET', '/sync/pull');

    for (const version of [earlierVersion, laterVersion]) {
      expect((await user.pushChanges({ movements: [version] })).supersededRecords).toMatchObject({
        movements: [laterVersion],
      });
    }
    expect((await user.requestBody('GET', `/sync/pull?since=${nextCursor}`)).changes).toEqual({});
  });

  it('keeps omitted optional fields and ignores server-owned ones', async () => {
    const user = await signIn();
    const category = buildCategory();
    await user.pushChanges({
      categories: [{ ...category, icon: 'paw' }],
      tasks: [buildTask({ calendarEventId: 'x' })],
    });
    await user.pushChanges({ categories: [{ ...category, name: 'Dog', updatedAt: LATER_TIMESTAMP }] });
    expect((await user.pullRecords('categories')).at(-1)).toMatchObject({ name: 'Dog', icon: 'paw' });
    expect(await user.pullRecords('tasks')).toMatchObject([{ calendarEventId: null }]);
  });

  it('keeps the records of two users apart, even under one id', async () => {
    const [owner, otherUser] = await Promise.all([signIn(), signIn()]);
    const movement = buildMovement({ note: 'Private', updatedAt: LATER_TIMESTAMP });
    await owner.pushChanges({ movements: [movement] });
    const response = await otherUser.pushChanges({
      movements: [buildMovement({ id: movement.id, userId: owner.id })],
      preferences: [{ id: owner.id, updatedAt: LATER_TIMESTAMP, deleted: false }],
    });
    expect(response.supersededRecords).toEqual({});
    expect(response.rejectedRecords).toMatchObject([{ code: 'preferences_invalid' }]);
    expect(await owner.pullRecords('movements')).toMatchObject([movement]);
    expect(await otherUser.pullRecords('movements')).toMatchObject([{ note: '' }]);
  });

  it.each([
    ['text_invalid', { note: 'a\0b' }],
    ['text_invalid', { note: '\ud83d' }],
    ['text_too_long', { note: 'a'.repeat(201) }],
    ['date_invalid', { date: '2027-02-30' }],
    ['date_invalid', { date: '2101-01-01' }],
    ['amount_too_large', { amountMinor: MAX_AMOUNT_MINOR + 1 }],
    ['amount_invalid', { amountMinor: 1.5 }],
    ['invalid_value', { amountMinor: '15' }],
    ['invalid_value', { type: undefined }],
    ['timestamp_invalid', { updatedAt: '2027-02-30T00:00:00.000Z' }],
    ['id_invalid', { id: "'; drop table movements; --" }],
  ])('rejects with %s the record %j and applies the rest of the batch', async (code, fields) => {
    const user = await signIn();
    const [invalidMovement, validMovement] = [buildMovement(fields), buildMovement()];
    const { rejectedRecords } = await user.pushChanges({ movements: [invalidMovement, validMovement] });
    expect(rejectedRecords).toEqual([{ entity: 'movements', id: invalidMovement.id, code }]);
    expect(await user.pullRecords('movements')).toMatchObject([validMovement]);
  });

  it('merges text into a note that has the last valid timestamp', async () => {
    const user = await signIn();
    const note = buildNote({ updatedAt: '9999-12-31T23:59:59.999Z' });
    await user.pushChanges({ notes: [note] }, 'phone');
    await user.pushChanges(
      { notes: [buildNote({ id: note.id, title: 'Edited', baseUpdatedAt: note.updatedAt })] },
      'laptop',
    );
    expect(await user.pullRecords('notes')).toMatchObject([{ title: 'Edited', updatedAt: note.updatedAt }]);
  });

  it('rejects non-records, unknown entities and rules past their limits', async () => {
    const user = await signIn();
    const futureRules = Array.from({ length: 501 }, () => buildRule({ startDate: '2030-01-01' }));
    const recurringRules = [buildRule({ startDate: '2007-03-14' }), ...futureRules];
    const { rejectedRecords } = await user.pushChanges({ movements: [null, 7], toString: [{}], recurringRules });
    expect(rejectedRecords.map(({ code }) => code)).toEqual([
      'entity_unknown',
      'id_invalid',
      'id_invalid',
      'rule_too_old',
      'too_many_rules',
    ]);
  });

  it.each([
    [400, 'request_invalid', '{"deviceId":'],
    [400, 'invalid_value', 'null'],
    [400, 'invalid_value', '{"deviceId":"a","changes":{"movements":1}}'],
    [413, 'body_too_large', JSON.stringify('a'.repeat(MAX_SYNC_BYTES))],
    [413, 'too_many_records', JSON.stringify({ deviceId: 'a', changes: { tasks: Array(MAX_SYNC_RECORD_COUNT + 1) } })],
  ])('answers %i %s to an unusable body', async (statusCode, code, body) => {
    const headers = { ...(await signIn()).headers, 'content-type': 'application/json' };
    const response = await server.inject({ method: 'POST', url: '/sync/push', headers, body });
    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  });
});

describe('pull', () => {
  it('bounds each page by count and size and returns every record once', async () => {
    const user = await signIn();
    await user.seedRecords({ movements: Array.from({ length: MAX_SYNC_RECORD_COUNT }, () => buildMovement()) });
    for (let index = 0; index < 9; index++)
      await user.seedRecords({ notes: [buildNote({ bodyHtml: 'ñ'.repeat(500_000) })] });

    const ids = [];
    for (let page = { hasMore: true, nextCursor: '' }; page.hasMore;) {
      page = await user.requestBody('GET', `/sync/pull?since=${page.nextCursor}`);
      expect(Object.values(page.changes).flat().length).toBeLessThanOrEqual(MAX_SYNC_RECORD_COUNT);
      expect(Buffer.byteLength(JSON.stringify(page.changes))).toBeLessThanOrEqual(MAX_SYNC_BYTES);
      ids.push(...[page.changes.movements ?? [], page.changes.notes ?? []].flat().map(({ id }) => id));
    }
    expect([ids.length, new Set(ids).size]).toEqual([5_009, 5_009]);
  });

  it('returns text, numbers, nested values and timestamps exactly as they were pushed', async () => {
    const user = await signIn();
    const timestamps = { updatedAt: '9999-12-31T23:59:59.990Z', createdAt: '1970-01-01T00:00:00.001Z' };
    const changes = {
      movements: [buildMovement({ ...timestamps, note: '"\\\n\u0001\u2028ñ😀},', amountMinor: MAX_AMOUNT_MINOR })],
      mealEntries: [buildMealEntry({ grams: 0.1 + 0.2, kcalPer100g: 1e-7 })],
      walks: [buildWalk({ points: [{ lat: -34.603722123456, lng: 1e-7, t: 1_800_000_000_000 }] })],
    };
    await user.seedRecords(changes);
    for (const [entity, [record]] of Object.entries(changes)) {
      expect(await user.pullRecords(entity)).toEqual([completeRecord(entity, record, undefined)]);
    }
  });

  it('refuses a malformed cursor', async () => {
    const response = await (await signIn()).sendRequest('GET', '/sync/pull?since=yesterday');
    expect(response).toMatchObject({ status: 400, body: { code: 'cursor_invalid' } });
  });

  it('answers a waiting long poll when a record is pushed', async () => {
    const user = await signIn();
    const { nextCursor } = await user.requestBody('GET', '/sync/pull');
    const eventsPromise = user.requestBody('GET', `/sync/events?since=${nextCursor}`);
    await user.pushChanges({ movements: [buildMovement()] });
    expect(await eventsPromise).toEqual({ hasRecordChanges: true, groupsVersion: 0 });
  });
});
