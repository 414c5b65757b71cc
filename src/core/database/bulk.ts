import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';
import type { Db, Schema, Table } from './schema';

const ROWS_PER_STATEMENT = 200;

export function chunksOf<T>(values: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, i) => values.slice(i * size, (i + 1) * size));
}

/** The right side of an `in`, for a list of any length: it binds as one parameter. */
export const anyOf = (values: readonly string[]): RawBuilder<string> =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

/**
 * Inserts rows that all have the same columns, skipping those that are already there. The statement is written
 * directly, because Kysely builds a syntax tree node for every value, which an interpreter feels.
 */
export async function insertRows<T extends Table>(
  db: Db,
  table: T,
  rows: readonly Insertable<Schema[T]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Schema[T]>)[];
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const values = chunk.map(() => placeholders).join();
    await db.executeQuery(
      CompiledQuery.raw(
        `insert into ${table} (${columns.join()}) values ${values} on conflict do nothing`,
        chunk.flatMap((row) => columns.map((column) => row[column])),
      ),
    );
  }
}

export async function countRows(db: Db, table: Table): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`.execute(db);
  return rows[0]?.count ?? 0;
}
