import { readFileSync, statSync } from 'node:fs';
import { readBackupFile, readWorksheets } from '@libreta/mobile/src/features/data/read-file';

// Reads each file whose path the parent process sends, as the app does, and answers with the error code or `read`.
process.on('message', async (name) => {
  const file = { name, byteCount: statSync(name).size, readBytes: async () => readFileSync(name) };
  const resultPromise = name.endsWith('.json') ? readBackupFile(file) : readWorksheets(file);
  process.send(
    await resultPromise.then(
      () => 'read',
      (error) => error.code ?? String(error),
    ),
  );
});
