const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 600;

/** The second is WebKit's. */
const LOCK_ERROR_NAMES = ['NoModificationAllowedError', 'InvalidStateError'];

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && LOCK_ERROR_NAMES.includes(error.name);
  }
}

/**
 * Waits until no worker holds expo-sqlite's files. The worker of a closed or reloaded page keeps them until its
 * statement ends, and expo-sqlite cannot recover from a failed first open. After `MAX_POLL_COUNT` it returns anyway,
 * so that the open reports the failure.
 */
export async function waitForSqliteFiles(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const sqliteDirectory = await rootDirectory.getDirectoryHandle('expo-sqlite', { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const entry of sqliteDirectory.values()) if (entry.kind === 'file') files.push(entry);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (!(await Promise.all(files.map(isFileLocked))).includes(true)) return;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
