import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expect, test } from 'vitest';
import { wasmConnection } from './wasm-connection';

const sqlite = await loadSqlite();
const connect = () => wasmConnection(sqlite, new sqlite.oo1.DB());

test.each([
  [null, 'null'],
  [1_800_000_000_000, 'integer'],
  [-35.67, 'real'],
  ['', 'text'],
  ['\uFEFF渋谷\0🍜', 'text'],
])('%j comes back as it went in', async (value, type) => {
  expect(await connect().execute('SELECT ?1 AS value, typeof(?1) AS type', [value])).toEqual([{ value, type }]);
});

test('a cached statement outlives a failure, a schema change and its eviction', async () => {
  const { execute } = connect();
  const insert = (value: number) => execute('INSERT INTO t (a) VALUES (?)', [value]);
  await execute('CREATE TABLE t (a UNIQUE)');
  await insert(1);
  await expect(insert(1)).rejects.toThrow('UNIQUE constraint failed');
  await insert(2);

  await execute('SELECT * FROM t');
  await execute('ALTER TABLE t ADD b DEFAULT 0');
  expect((await execute('SELECT * FROM t'))[0]).toEqual({ a: 1, b: 0 });

  for (let other = 0; other < 300; other++) await execute(`SELECT ${other}`);
  await insert(3);
  expect(await execute('SELECT sum(a) AS sum FROM t')).toEqual([{ sum: 6 }]);
});
