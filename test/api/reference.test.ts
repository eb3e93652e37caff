import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { ENTITY_DEFINITIONS } from '@libreta/domain';
import { saveRate } from '@libreta/server/rates/exchange-rates';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Schema } from 'yup';
import { createServerWithRouteTable, injectRequest } from './support/route-table';
import { createValidRequest } from './support/valid-requests';

const { server, routes, signIn, database, clock } = await createServerWithRouteTable();
const reference = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

await saveRate(database, '1450.50', clock.nowMs);

/** Maps the code in the first cell of each table row to the codes in its second cell, and the start of its third. */
function parseTables(sectionPattern) {
  const sections = reference.split(/^## /m).filter((section) => sectionPattern.test(section));
  const markdown = sections.join('').replaceAll('…/', '/groups/:groupId/');
  return new Map(
    [...markdown.matchAll(/^\| `([^`]+)` +\|([^|]*)\|(?: `(.+?)`| (204))?/gm)].map(([, name, cell, type, status]) => [
      name,
      { fields: [...cell.matchAll(/`(.+?)`/g)].map(([, code]) => code).sort(), response: type ?? status },
    ]),
  );
}

const documentedRoutes = parseTables(/^(Without a session|Account|Groups)/);
const publicRoutes = parseTables(/^Without a session/);
const documentedEntities = parseTables(/^Synced records/);
const documentedTypes = parseTables(/^Response types/);

/** `type` is `Name`, `Name[]` or `{ field, field?, field: type }`. The names that it meets go into `checkedTypes`. */
function expectDocumentedType(value, type, checkedTypes) {
  if (type.endsWith('[]')) return value.forEach((item) => expectDocumentedType(item, type.slice(0, -2), checkedTypes));
  checkedTypes.add(type);
  const declarations = type.startsWith('{') ? type.slice(2, -2).split(', ') : documentedTypes.get(type).fields;
  const fields = declarations
    .map((declaration) => /^(?<name>\w+)(?<isOptional>\?)?(?:: (?<fieldType>.+))?$/.exec(declaration).groups)
    .filter(({ name, isOptional }) => !isOptional || name in value);
  expect(Object.keys(value).sort(), type).toEqual(fields.map(({ name }) => name).sort());
  for (const { name, fieldType } of fields) if (fieldType) expectDocumentedType(value[name], fieldType, checkedTypes);
}

it('lists exactly the registered routes and the synced entities', () => {
  expect([...documentedRoutes.keys()].sort()).toEqual(routes.toSorted());
  expect([...documentedEntities.keys()]).toEqual(Object.keys(ENTITY_DEFINITIONS));
});

it('describes the response of every route, with no type that none returns', async () => {
  const checkedTypes = new Set();
  // Android and iOS define the two `.well-known` files.
  for (const route of routes.filter((route) => !route.includes('.well-known'))) {
    const { response: type } = documentedRoutes.get(route);
    const response = await injectRequest(server, route, await createValidRequest(route, signIn));
    expect(response.statusCode, route).toBe(type === '204' ? 204 : 200);
    if (type !== '204') expectDocumentedType(response.json(), type, checkedTypes);
  }
  expect([...documentedTypes.keys()].filter((type) => !checkedTypes.has(type))).toEqual([]);
});

it.each(routes)('lists the fields of %s, and whether it needs a session', async (route) => {
  const request = await createValidRequest(route, signIn);
  const { statusCode } = await injectRequest(server, route, { ...request, headers: {} });
  expect(statusCode).toBe(publicRoutes.has(route) ? 200 : 401);

  const validationSpy = vi.spyOn(Schema.prototype, 'validateSync');
  onTestFinished(() => validationSpy.mockRestore());
  await injectRequest(server, route, request);
  const { calls, contexts } = validationSpy.mock;
  const bodySchema = contexts.findLast((_, index) => isDeepStrictEqual(calls[index][0], request.body));
  const expectedFields = [
    ...Object.entries(bodySchema?.describe().fields ?? {}).map(([name, { optional }]) => name + (optional ? '?' : '')),
    ...Object.keys(request.query ?? {}).map((name) => `?${name}`),
  ];
  expect(documentedRoutes.get(route).fields).toEqual(expectedFields.sort());
});

it.each(Object.entries(ENTITY_DEFINITIONS))('lists the fields of %s', (entity, { schema, defaults }) => {
  const expectedFields = Object.keys(schema.fields).map((name) => name + (name in defaults ? '?' : ''));
  expect(['id', 'updatedAt', 'deleted', ...documentedEntities.get(entity).fields].sort()).toEqual(
    expectedFields.sort(),
  );
});
