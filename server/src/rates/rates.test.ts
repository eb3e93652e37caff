import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../../test/support/server-process';
import { createTestServer } from '../../../test/support/test-server';
import { saveRate } from './exchange-rates';
import { exchangeRates } from './tables';

const testServer = await createTestServer();
const user = await testServer.signIn();
const fetchLatestRate = () => user.requestBody('GET', '/rates/latest');

beforeEach(async () => {
  await testServer.database.delete(exchangeRates);
});

function runSetRateCommand(rateText) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/rates/set-rate-command.ts', rateText], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: testServer.databaseUrl },
  });
}

it('requires a session, and answers null until a rate is set', async () => {
  expect((await testServer.fetch('/rates/latest')).status).toBe(401);
  expect(await fetchLatestRate()).toEqual({ rate: null });
});

it('serves the last rate of the latest Buenos Aires date', async () => {
  await saveRate(testServer.database, '1400', Date.parse('2027-03-30T15:00:00Z'));
  await saveRate(testServer.database, '14505', Date.parse('2027-03-31T15:00:00Z'));
  await saveRate(testServer.database, '1450.5833', Date.parse('2027-04-01T01:30:00Z'));
  expect(await fetchLatestRate()).toEqual({
    rate: { date: '2027-03-31', usdArs: '1450.5833', fetchedAt: '2027-04-01T01:30:00.000Z' },
  });
});

it('stores the rate given to the command, and refuses an invalid one', async () => {
  const [success, failure] = await Promise.allSettled([runSetRateCommand('1450,50'), runSetRateCommand('-3')]);
  expect(success.value.stdout).toContain('1 USD = 1450.50 ARS');
  expect(failure.reason).toMatchObject({ code: 1, stderr: expect.stringContaining('Usage: npm run rate:set') });
  expect(await fetchLatestRate()).toMatchObject({ rate: { usdArs: '1450.50' } });
});
