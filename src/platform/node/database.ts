import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlConnection, SqlRow, SqlValue } from '../../core/ports';

const CACHED_STATEMENTS = 200;

/** `node:sqlite` binds every number as REAL, where the other drivers bind whole ones as INTEGER. */
const bindable = (value: SqlValue): SqlValue | bigint =>
  Number.isSafeInteger(value) ? BigInt(value as number) : value;

export function openNodeDatabase(path: string, options: { readOnly?: boolean } = {}): SqlConnection {
  // Foreign keys start off, as on the phone, so that a test fails if the core forgets to turn them on.
  const database = new DatabaseSync(path, { ...options, enableForeignKeyConstraints: false });
  const statements = new Map<string, StatementSync>();

  function prepare(sql: string): StatementSync {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  }

  return {
    execute: async (sql, parameters = []) => prepare(sql).all(...parameters.map(bindable)) as SqlRow[],
    close: async () => database.close(),
  };
}
