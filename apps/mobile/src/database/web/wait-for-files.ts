const POLL_INTERVAL_MS = 25;

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/**
 * Waits until no worker holds expo-sqlite's files. The worker of a closed or reloaded page keeps them until its
 * statement ends, and expo-sqlite cannot recover from a failed first open.
 */
export async function waitForSqliteFiles(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const sqliteDirectory = await rootDirectory.getDirectoryHandle('expo-sqlite', { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const entry of sqliteDirectory.values()) if (entry.kind === 'file') files.push(entry);
  while ((await Promise.all(files.map(isFileLocked))).includes(true)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
