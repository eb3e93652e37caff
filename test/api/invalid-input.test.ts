import { randomUUID } from 'node:crypto';
import { completeRecord, ENTITY_NAMES } from '@libreta/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createTextMutation,
  getFuzzParameters,
  listJsonMutations,
  listStringMutations,
  selectSample,
} from '../support/mutations';
import { createServerWithRouteTable, injectRequest } from './support/route-table';
import { buildChanges, createValidRequest } from './support/valid-requests';

const { server, routes, signIn, clock, runJobs, database } = await createServerWithRouteTable();

const INVALID_URL_PARTS = ['%', '%ff', '-1', '1e999', '9'.repeat(30), 'a&cursor=b&since=b&q=b&version=b'];
const INVALID_HEADERS = [
  { authorization: '' },
  { authorization: 'Bearer ÿ' },
  { 'content-type': 'text/plain' },
  { 'content-type': ';' },
  { 'content-length': '1' },
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': ';q=x,__proto__' },
];

function listUrlMutations(request, part) {
  return Object.entries(request[part] ?? {}).flatMap(([name, value]) =>
    [...INVALID_URL_PARTS, ...listStringMutations(value).map((text) => encodeURIComponent(text.toWellFormed()))].map(
      (text) => ({ label: `${name}=${text.slice(0, 50)}`, [part]: { ...request[part], [name]: text } }),
    ),
  );
}

function listBodyMutations(body) {
  const mutatedTexts = fc.sample(createTextMutation(JSON.stringify(body)), getFuzzParameters(5));
  return (
    [...listJsonMutations(body), ...mutatedTexts.map((text) => ({ label: text, text }))]
      // The fields of pushed records have their own test.
      .filter(({ label }) => !/^\$\.changes\.\w+\.0\./.test(label))
      .map(({ label, text }) => ({ label, payload: text }))
  );
}

function listRequestMutations(route, request) {
  return [
    ...listUrlMutations(request, 'parameters'),
    ...listUrlMutations(request, 'query'),
    ...(route.startsWith('GET') ? [] : listBodyMutations(request.body ?? {})),
    ...INVALID_HEADERS.map((header) => ({ label: JSON.stringify(header), headers: { ...request.headers, ...header } })),
  ];
}

it.each(routes)('%s answers mutations of a valid request without a server error', async (route) => {
  const validResponse = await injectRequest(server, route, await createValidRequest(route, signIn));
  expect(validResponse.statusCode, validResponse.body).toBeLessThan(300);

  const request = await createValidRequest(route, signIn);
  const failures = [];
  for (const mutation of selectSample(listRequestMutations(route, request), request.body ? 80 : 20)) {
    // Neither a rate limit nor the idempotent answer to a known id may hide the handler.
    clock.nowMs += 60_000;
    const payload = mutation.payload?.replace(request.body?.id ?? /(?<=dev:)Ana/, randomUUID());
    const { statusCode } = await injectRequest(server, route, { ...request, ...mutation, payload });
    if (statusCode >= 500 || statusCode === 429) failures.push(`${statusCode} for ${mutation.label}`);
  }
  expect(failures).toEqual([]);
});

it.each(ENTITY_NAMES)('a push stores or rejects each mutation of a record of %s', async (entity) => {
  const user = await signIn();
  const [record] = buildChanges(user.id)[entity];
  await user.seedRecords({ [entity]: [record] });
  const recordTexts = listJsonMutations({ ...completeRecord(entity, record, undefined), ...record })
    .map(({ text }) => (entity === 'preferences' ? text : text.replace(record.id, randomUUID())))
    .filter(Boolean);

  const payload = `{"deviceId":"phone","changes":{"${entity}":[${recordTexts.join()}]}}`;
  const response = await injectRequest(server, 'POST /sync/push', {
    headers: user.headers,
    payload: payload.replaceAll('"__proto__":', '"key":'),
  });
  expect(response.statusCode, response.body.slice(0, 200)).toBe(200);
  expect(response.json().rejectedRecords.length).toBeGreaterThan(0);
  expect(await user.pullRecords(entity)).toContainEqual(expect.objectContaining({ id: record.id }));
});

it('the jobs that the accepted mutations enqueued succeed', async () => {
  await runJobs();
  const { rows } = await database.$client.query(
    'select last_error from graphile_worker.jobs where last_error is not null',
  );
  expect(rows).toEqual([]);
});

it.each(routes.filter((route) => route.includes(':groupId')))('%s hides the group from a non-member', async (route) => {
  const request = { ...(await createValidRequest(route, signIn)), headers: (await signIn()).headers };
  const response = await injectRequest(server, route, request);
  expect([response.statusCode, response.json().code]).toEqual([404, 'group_not_found']);
});
