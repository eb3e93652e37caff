import { randomUUID } from 'node:crypto';
import { computeNetChanges } from '@libreta/domain';
import { createImportedEntries, parseCsv, readSplitwiseExport, runToCompletion } from '@libreta/domain/import';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPLITWISE_CSV } from '../../../test/support/import-files';
import { createTestServer } from '../../../test/support/test-server';

const testServer = await createTestServer();

function parseExport(text) {
  return runToCompletion(readSplitwiseExport(runToCompletion(parseCsv(text)), { timeZone: 'UTC' }));
}

function buildRequest(fields = {}) {
  const { memberNames, rows } = parseExport(SPLITWISE_CSV);
  return {
    id: randomUUID(),
    name: 'Bariloche',
    currency: 'ARS',
    members: memberNames.map((guestName) => ({ id: randomUUID(), guestName })),
    ownMemberIndex: 1,
    rows: rows.filter(({ currency }) => currency === 'ARS'),
    ...fields,
  };
}

it('reads currencies, stated totals and invalid rows', () => {
  const { rows, statedNetsByCurrency, errors } = parseExport(SPLITWISE_CSV);
  expect(rows.map(({ currency }) => currency)).toEqual(['ARS', 'ARS', 'ARS', 'CLP']);
  expect(statedNetsByCurrency.get('ARS')).toEqual([550_000, 0, -550_000]);
  expect(errors).toEqual([{ rowNumber: 9, code: 'balances_uneven' }]);
  expect(() => parseExport('Fecha;Monto\n15/01/2027;1')).toThrow(
    expect.objectContaining({ code: 'splitwise_invalid' }),
  );
});

it('ignores a column of remarks and a totals line added in a spreadsheet', () => {
  const text =
    'Date;Description;Category;Cost;Currency;Ana;Remarks;Beto\n15/1/2027;Taxi;Taxi;10;usd;5,00;late;-5,00\nTotal;;;10;;5;;-5';
  expect(parseExport(text)).toMatchObject({
    memberNames: ['Ana', 'Beto'],
    rows: [{ currency: 'USD', netsMinor: [500, -500] }],
    errors: [],
  });
});

it('creates one group whose nets equal the totals of the file, however often the request is sent', async () => {
  const user = await testServer.signIn();
  const request = buildRequest();
  await user.requestBody('POST', '/groups/import', request);
  expect((await user.requestBody('POST', '/groups/import', request)).members).toMatchObject([
    { userId: user.id, netMinor: 0 },
    { userId: null, name: 'Ana', netMinor: 550_000 },
    { userId: null, name: 'Cami', netMinor: -550_000 },
  ]);
  const { expenses } = await user.requestBody('GET', `/groups/${request.id}/expenses`);
  expect(expenses.reduce((sum, { amountMinor }) => sum + amountMinor, 0)).toBe(1_650_000);
  expect((await user.requestBody('GET', `/groups/${request.id}/payments`)).payments).toMatchObject([
    { amountMinor: 100_000 },
  ]);
  expect((await (await testServer.signIn()).sendRequest('POST', '/groups/import', request)).status).toBe(404);
});

it('creates nothing when any part of the request is invalid', async () => {
  const user = await testServer.signIn();
  const { rows, members } = buildRequest();
  for (const [code, fields] of [
    ['balances_uneven', { rows: [...rows, { ...rows[0], netsMinor: [1, 1, -1] }] }],
    ['invalid_value', { rows: [{ ...rows[0], netsMinor: [1, -1] }] }],
    ['invalid_value', { members: [members[0], members[1], members[0]] }],
    ['too_many_entries', { rows: Array(20_001).fill({}) }],
  ]) {
    expect(await user.sendRequest('POST', '/groups/import', buildRequest(fields))).toMatchObject({
      status: 400,
      body: { code },
    });
  }
  expect((await user.requestBody('GET', '/groups')).groups).toEqual([]);
});

it('preserves the nets of any row', () => {
  const rowParts = [
    fc.array(fc.integer({ min: -9_999, max: 9_999 }), { maxLength: 6 }),
    fc.boolean(),
    fc.constantFrom(100_001, -100_001),
  ];
  const property = fc.property(...rowParts, (otherNets, isPayment, costMinor) => {
    const netsMinor = [1, ...otherNets, otherNets.reduce((sum, net) => sum - net, -1)];
    const memberIds = netsMinor.map((_, index) => `member ${index}`);
    const row = { date: '2027-01-15', description: 'Taxi', isPayment, costMinor, netsMinor };
    const netChanges = computeNetChanges(createImportedEntries({ id: randomUUID(), rows: [row] }, memberIds));
    expect(memberIds.map((id) => netChanges.get(id) ?? 0)).toEqual(netsMinor);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
