import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlConnection } from '../../core/ports';
import { openFilePool } from './file-pool';
import { gazetteerFile } from './gazetteer-file';
import { wasmConnection } from './wasm-connection';

export type DatabaseName = 'library' | 'gazetteer';

export interface DatabaseWorker extends SqlConnection {
  open(name: DatabaseName): Promise<void>;
}

/** How the file pool logs a write that the quota refused, or cut short. To SQLite it reports only an I/O error. */
const NO_ROOM = /QuotaExceededError|Unknown write\(\) failure/;
let foundNoRoom = false;

function logError(...details: unknown[]): void {
  foundNoRoom ||= NO_ROOM.test(details.join());
  console.error(...details);
}

function namingFullDisk(error: unknown): never {
  if (!foundNoRoom) throw error;
  foundNoRoom = false;
  throw new Error('database or disk is full', { cause: error });
}

// The other OPFS drivers would each start a worker, or warn that they cannot.
Object.assign(globalThis, {
  sqlite3ApiConfig: { error: logError, disable: { vfs: { opfs: true, 'opfs-wl': true, kvvfs: true } } },
});

let connection: SqlConnection;
let releaseFiles: () => void;

const worker: DatabaseWorker = {
  async open(name) {
    const sqlite = await loadSqlite();
    const pool = await openFilePool(sqlite, name);
    const file = name === 'gazetteer' ? await gazetteerFile(pool) : '/library.sqlite';
    connection = wasmConnection(sqlite, new pool.OpfsSAHPoolDb(file));
    releaseFiles = () => pool.pauseVfs();
    // No one else can open the file, so SQLite need not look for their changes before each statement.
    await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
    if (name === 'gazetteer') await connection.execute('PRAGMA query_only = ON');
  },
  execute: (sql, parameters) => connection.execute(sql, parameters).catch(namingFullDisk),
  async close() {
    await connection.close();
    releaseFiles();
  },
};

expose(worker);
