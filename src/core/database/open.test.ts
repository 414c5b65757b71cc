import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openNodeDatabase } from '../../platform/node/database';
import { startDevice } from '../testing/device';
import { faultOf } from './faults';
import { migrate } from './migrate';

describe('migrations', () => {
  it('commit whole or not at all, with their version', async () => {
    const connection = openNodeDatabase(':memory:');
    const good = ['create table a (x)'];
    await expect(migrate(connection, [good, ['create table b (x)', 'not sql']])).rejects.toThrow('syntax');
    expect(await connection.execute('select name from sqlite_schema')).toEqual([{ name: 'a' }]);
    expect(await connection.execute('pragma user_version')).toEqual([{ user_version: 1 }]);

    await migrate(connection, [good, ['create table b (x)']]);
    expect(await connection.execute('pragma user_version')).toEqual([{ user_version: 2 }]);
  });
});

describe('a library that cannot be used', () => {
  it.each([
    ['newer', (bytes: Buffer) => bytes.writeUInt32BE(99, 60)],
    ['damaged', (bytes: Buffer) => bytes.fill('x', 0, 16)],
    ['damaged', (bytes: Buffer) => bytes.fill('x', 100, 8192)],
  ])('is refused as %s, and left as it was', async (fault, spoil) => {
    const device = await startDevice();
    await device.add();
    await device.close();
    const path = join(device.folder, 'library.sqlite');
    const bytes = readFileSync(path);
    spoil(bytes);
    writeFileSync(path, bytes);

    expect(await device.restart().catch(faultOf)).toBe(fault);
    expect(readFileSync(path).equals(bytes)).toBe(true);
  });
});

describe('a write', () => {
  it('announces the tables that it changed, cascades included', async () => {
    const device = await startDevice();
    const id = await device.add({ tags: ['tea'] });
    const announced: string[] = [];
    device.app.changes.subscribe((tables) => announced.push(...tables));
    await device.api.deleteItems([id]);
    expect(announced).toEqual(expect.arrayContaining(['items', 'itemTags', 'tags']));
    expect(announced).not.toContain('genres');
  });

  it.each([/^insert into fetchJobs/, /^commit/])('that fails at %s changes and announces nothing', async (pattern) => {
    const device = await startDevice();
    const announced: unknown[] = [];
    device.app.changes.subscribe((tables) => announced.push(tables));
    device.failWrites(pattern);
    expect(await device.add().catch(faultOf)).toBe('full');
    expect([await device.count(), announced]).toEqual([0, []]);

    device.failWrites(null);
    await device.add();
    expect(await device.count()).toBe(1);
  });
});
