import type { SqlConnection } from '../../core/ports';
import type { DatabaseName, DatabaseWorker } from './database.worker';
import { workerCalls } from './worker-calls';

/**
 * Opens a database in a worker of its own, so that downloading or searching the gazetteer never holds up the library.
 * The worker ends with `held`, closed or not: the next tab needs its files.
 */
export async function openDatabase(name: DatabaseName, held: AbortSignal): Promise<SqlConnection> {
  held.throwIfAborted();
  const { call, stop } = workerCalls<DatabaseWorker>(
    new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' }),
  );
  held.addEventListener('abort', stop);
  try {
    await call((worker) => worker.open(name));
  } catch (error) {
    stop();
    throw error;
  }

  let closing: Promise<void> | undefined;
  return {
    execute: (sql, parameters) => call((worker) => worker.execute(sql, parameters)),
    close: () => (closing ??= call((worker) => worker.close()).finally(stop)),
  };
}
