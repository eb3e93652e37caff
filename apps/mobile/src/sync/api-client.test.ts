import { expect, it } from 'vitest';
import { createApiClient } from './api-client';

it('rejects as offline when reading the body never settles', async () => {
  const fetch = async () => ({ status: 200, text: () => new Promise(() => undefined) });
  const api = createApiClient({ serverUrl: '', fetch });
  await expect(api.request('GET', '/sync/pull', { timeoutMs: 1 })).rejects.toMatchObject({ code: 'offline' });
});
