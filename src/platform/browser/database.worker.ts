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

// The other OPFS drivers would each start a worker, or warn that they cannot.
Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true, kvvfs: true } } } });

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
  execute: (sql, parameters) => connection.execute(sql, parameters),
  async close() {
    await connection.close();
    releaseFiles();
  },
};

expose(worker);
