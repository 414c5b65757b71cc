import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlRow, SqlValue } from '../../core/ports';

const CACHED_STATEMENTS = 200;

/** A connection over an open SQLite WASM database, wherever that keeps its file. */
export function wasmConnection({ capi, wasm }: Sqlite3Static, database: Database): SqlConnection {
  const statements = new Map<string, PreparedStatement>();
  // Rows are read through the bare exports, since the object API checks and converts again at every cell.
  const sqlite = wasm.exports;
  // A byte-order mark that starts a value is part of that value.
  const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });

  function prepare(sql: string): PreparedStatement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    for (const [leastRecentSql, leastRecent] of statements) {
      if (statements.size <= CACHED_STATEMENTS) break;
      leastRecent.finalize();
      statements.delete(leastRecentSql);
    }
    return statement;
  }

  function readCell(pointer: unknown, column: number): SqlValue {
    const type: number = sqlite.sqlite3_column_type(pointer, column);
    if (type === capi.SQLITE_NULL) return null;
    if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT)
      return sqlite.sqlite3_column_double(pointer, column);
    const start: number = sqlite.sqlite3_column_text(pointer, column);
    return utf8.decode(wasm.heap8u().subarray(start, start + sqlite.sqlite3_column_bytes(pointer, column)));
  }

  function readRows(statement: PreparedStatement): SqlRow[] {
    const { pointer } = statement;
    const rows: SqlRow[] = [];
    let names: string[] | undefined;
    let status: number;
    while ((status = sqlite.sqlite3_step(pointer)) === capi.SQLITE_ROW) {
      // Only after a step are the columns those of the current schema.
      names ??= statement.getColumnNames();
      const row: SqlRow = {};
      names.forEach((name, column) => (row[name] = readCell(pointer, column)));
      rows.push(row);
    }
    if (status !== capi.SQLITE_DONE) throw new Error(capi.sqlite3_errmsg(database));
    return rows;
  }

  return {
    async execute(sql, parameters = []) {
      const statement = prepare(sql);
      try {
        if (parameters.length > 0) statement.bind(parameters);
        return readRows(statement);
      } finally {
        sqlite.sqlite3_reset(statement.pointer);
        statement.clearBindings();
      }
    },
    async close() {
      statements.clear();
      database.close();
    },
  };
}
