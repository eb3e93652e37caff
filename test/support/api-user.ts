import { randomBytes } from 'node:crypto';

export function createUserName(prefix = 'User') {
  return `${prefix} ${randomBytes(4).toString('hex')}`;
}

/** Signs in the test user `name` through `fetchPath(path, init)` and returns helpers that call the API as that user. */
export async function signInApiUser(fetchPath, name = createUserName(), deviceSettings = { language: 'en' }) {
  const headers = {};
  async function sendRequest(method, path, body) {
    const contentHeaders = body === undefined ? {} : { 'content-type': 'application/json' };
    const response = await fetchPath(path, {
      method,
      headers: { ...headers, ...contentHeaders },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  /** Returns the body of a successful response and throws for any other. */
  async function requestBody(method, path, body) {
    const response = await sendRequest(method, path, body);
    if (response.status >= 300) throw new Error(`${method} ${path} returned ${JSON.stringify(response)}`);
    return response.body;
  }

  const pushChanges = (changes, deviceId = 'test-device') => requestBody('POST', '/sync/push', { deviceId, changes });

  /** Stores any number of records, in batches, and throws if one is rejected. */
  async function seedRecords(changes) {
    for (const [entity, records] of Object.entries(changes)) {
      for (let index = 0; index < records.length; index += 2_500) {
        const { rejectedRecords } = await pushChanges({ [entity]: records.slice(index, index + 2_500) });
        if (rejectedRecords.length > 0) throw new Error(`Seed was rejected: ${JSON.stringify(rejectedRecords[0])}`);
      }
    }
  }

  /** Returns every record of `entity` on the server, tombstones included. */
  async function pullRecords(entity) {
    const records = [];
    for (let page = { hasMore: true, nextCursor: '' }; page.hasMore;) {
      page = await requestBody('GET', `/sync/pull?since=${page.nextCursor}`);
      records.push(...(page.changes[entity] ?? []));
    }
    return records;
  }

  const session = await requestBody('POST', '/auth/google', { idToken: `dev:${name}`, ...deviceSettings });
  headers.authorization = `Bearer ${session.token}`;
  return {
    id: session.user.id,
    name,
    session,
    headers,
    sendRequest,
    requestBody,
    pushChanges,
    seedRecords,
    /** The first search builds the index, which on a busy machine outlasts the app's search timeout. */
    buildFoodIndex: () => requestBody('GET', '/foods'),
    pullRecords,
  };
}
