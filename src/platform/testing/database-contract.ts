import type { ExpectStatic } from 'vitest';
import type { SqlConnection } from '../../core/ports';

type Rule = (database: SqlConnection, expect: ExpectStatic) => Promise<void>;

const names = async (database: SqlConnection) =>
  (await database.execute('SELECT name FROM place ORDER BY id')).map((row) => row.name);
const add = (database: SqlConnection, name: string) => database.execute('INSERT INTO place (name) VALUES (?)', [name]);

const rules: Record<string, Rule> = {
  async 'gives back each value as it was bound'(database, expect) {
    const values = ['', "渋谷 ☕️ 𠮷 '); --", '007', 0, -1, 35.6702, 1_799_000_000_000, Number.MAX_SAFE_INTEGER, null];
    for (const value of values) expect(await database.execute('SELECT ? AS value', [value])).toEqual([{ value }]);
  },
  async 'binds whole numbers as integers'(database, expect) {
    const rows = await database.execute('SELECT typeof(?) AS a, typeof(?) AS b, typeof(?) AS c', [7, 2 ** 40, 0.5]);
    expect(rows).toEqual([{ a: 'integer', b: 'integer', c: 'real' }]);
  },
  async 'returns rows only where a statement has some'(database, expect) {
    expect(await add(database, 'Kissa')).toEqual([]);
    expect(await database.execute('SELECT * FROM place WHERE id = ?', [9])).toEqual([]);
    expect(await database.execute("UPDATE place SET name = 'Hoshi' RETURNING id")).toEqual([{ id: 1 }]);
  },
  async "rejects with SQLite's message, and carries on"(database, expect) {
    await add(database, 'Kissa');
    await expect(add(database, 'Kissa')).rejects.toThrow('UNIQUE constraint failed: place.name');
    await expect(database.execute('SELECT * FROM nowhere')).rejects.toThrow('no such table: nowhere');
    await add(database, 'Hoshi');
    expect(await names(database)).toEqual(['Kissa', 'Hoshi']);
  },
  async 'keeps what is committed and forgets what is rolled back'(database, expect) {
    for (const end of ['ROLLBACK', 'COMMIT']) {
      await database.execute('BEGIN IMMEDIATE');
      await add(database, end);
      await database.execute(end);
    }
    expect(await names(database)).toEqual(['COMMIT']);
  },
  async "rolls back a migration's tables and version together"(database, expect) {
    for (const sql of ['BEGIN', 'CREATE TABLE trip (id)', 'PRAGMA user_version = 2', 'ROLLBACK']) {
      await database.execute(sql);
    }
    expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    await expect(database.execute('SELECT * FROM trip')).rejects.toThrow('no such table');
  },
  async 'leaves a transaction whose COMMIT failed open, for the caller to roll back'(database, expect) {
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute('CREATE TABLE stop (place REFERENCES place DEFERRABLE INITIALLY DEFERRED)');
    await database.execute('BEGIN');
    await add(database, 'Kissa');
    await database.execute('INSERT INTO stop VALUES (99)');
    await expect(database.execute('COMMIT')).rejects.toThrow('FOREIGN KEY constraint failed');
    await database.execute('ROLLBACK');
    expect(await names(database)).toEqual([]);
  },
  async 'runs concurrent writes in the order given, past one that fails'(database, expect) {
    const wanted = Array.from({ length: 200 }, (_, index) => `place ${index}`);
    const writes = wanted.toSpliced(100, 0, 'place 0').map((name) => add(database, name));
    const read = names(database);
    const failed = (await Promise.allSettled(writes)).flatMap(({ status }, at) => (status === 'rejected' ? at : []));
    expect(failed).toEqual([100]);
    expect(await read).toEqual(wanted);
  },
  async 'binds a long list'(database, expect) {
    const ids = Array.from({ length: 20_000 }, (_, index) => index);
    expect(await database.execute(`SELECT 19999 IN (${ids.map(() => '?')}) AS found`, ids)).toEqual([{ found: 1 }]);
    const counted = await database.execute('SELECT count(*) AS count FROM json_each(?)', [JSON.stringify(ids)]);
    expect(counted).toEqual([{ count: 20_000 }]);
  },
  async 'finishes what was asked before it closes, and refuses what comes after'(database, expect) {
    const read = names(database);
    await database.close();
    expect(await read).toEqual([]);
    await expect(add(database, 'Kissa')).rejects.toThrow();
  },
};

/** What the core may rely on from any `SqlConnection`. It takes the runner's functions, so that Jest can run it too. */
export function testDatabaseContract(
  runner: { test: (name: string, run: () => Promise<void>) => void; expect: unknown },
  openEmpty: () => SqlConnection | Promise<SqlConnection>,
) {
  for (const [name, rule] of Object.entries(rules)) {
    runner.test(name, async () => {
      const database = await openEmpty();
      await database.execute('CREATE TABLE place (id INTEGER PRIMARY KEY, name TEXT NOT NULL UNIQUE)');
      try {
        await rule(database, runner.expect as ExpectStatic);
      } finally {
        // The rule may have closed it already.
        await Promise.allSettled([database.close()]);
      }
    });
  }
}
