import { expect, test } from '@jest/globals';
import { testDatabaseContract } from '../testing/database-contract';
import { openPorts } from './testing/ports';

const openDatabase = async () => (await openPorts()).database;

testDatabaseContract({ test, expect }, openDatabase);

test("the stand-in has the limits of the phone's SQLite", async () => {
  const database = await openDatabase();
  await database.execute('CREATE TABLE first (id); CREATE TABLE second (id)');
  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([{ name: 'first' }]);
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  await expect(database.execute('SELECT sqrt(4)')).rejects.toThrow('no such function: sqrt');
  await expect(database.execute('CREATE VIRTUAL TABLE t USING fts5(a)')).rejects.toThrow('no such module: fts5');
  await expect(database.execute('CREATE VIRTUAL TABLE t USING rtree(id, a, b)')).rejects.toThrow('no such module');
});
