import { startTemporaryServer } from '../../support/server-process';

/** One preview server serves every test; each test has its own users. */
export default async function startPreviewServer() {
  const { url, databaseUrl, stopServer } = await startTemporaryServer('dev/server/start-preview.ts');
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_DATABASE_URL: databaseUrl });
  return stopServer;
}
