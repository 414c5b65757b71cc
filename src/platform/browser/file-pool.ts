import type { SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

const RETRY_MS = 50;
const RETRIES = 200;

/** Opens a folder of SQLite files in the origin's private file system. Only a worker can, and only one at a time. */
export async function openFilePool(sqlite: Sqlite3Static, name: string): Promise<SAHPoolUtil> {
  // Without preserveOnInitFailure, a pool that fails to open deletes its files.
  const options = { name, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
  for (let retries = RETRIES; ; retries--) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      // The worker of a page that was just closed or reloaded holds the files a moment longer.
      const isHeld = error instanceof DOMException && /NoModificationAllowed|InvalidState/.test(error.name);
      if (!isHeld || retries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
