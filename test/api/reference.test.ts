import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { ENTITY_DEFINITIONS } from '@libreta/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Schema } from 'yup';
import { createServerWithRouteTable, injectRequest } from './support/route-table';
import { createValidRequest } from './support/valid-requests';

const { server, routes, signIn } = await createServerWithRouteTable();
const reference = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

/** Maps the code in the first cell of each table row to the sorted codes in its second cell. */
function parseTables(markdown) {
  const rows = [...markdown.replaceAll('…/', '/groups/:groupId/').matchAll(/^\| `([^`]+)` +\|([^|]*)\|/gm)];
  return new Map(rows.map(([, name, cell]) => [name, [...cell.matchAll(/`(.+?)`/g)].map(([, code]) => code).sort()]));
}

const documentedFields = parseTables(reference);
const publicRoutes = parseTables(reference.split(/^## /m).find((section) => section.startsWith('Without a session')));

it('lists exactly the registered routes and the synced entities', () => {
  expect([...documentedFields.keys()].sort()).toEqual([...routes, ...Object.keys(ENTITY_DEFINITIONS)].sort());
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
  expect(documentedFields.get(route)).toEqual(expectedFields.sort());
});

it.each(Object.entries(ENTITY_DEFINITIONS))('lists the fields of %s', (entity, { schema, defaults }) => {
  const expectedFields = Object.keys(schema.fields).map((name) => name + (name in defaults ? '?' : ''));
  expect(['id', 'updatedAt', 'deleted', ...documentedFields.get(entity)].sort()).toEqual(expectedFields.sort());
});
