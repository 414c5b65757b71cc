import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { openNodeDatabase } from '../node/database';
import { device, folders } from './testing/device';
import { openPorts } from './testing/ports';

const bundled = `${folders.bundle}/places.sqlite`;
const local = `${folders.documents}/local`;

async function bundle(version: string, place: string) {
  rmSync(bundled, { force: true });
  const places = openNodeDatabase(bundled);
  await places.execute(`CREATE TABLE place AS SELECT '${place}' AS name`);
  await places.close();
  writeFileSync(`${folders.bundle}/places.json`, JSON.stringify({ version }));
}

const placesAfterStart = async () => (await (await openPorts()).openGazetteer()).execute('SELECT name FROM place');

describe.each(['android', 'ios'] as const)('on %s', (system) => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', system);
    await bundle('a1', 'Shibuya');
  });
  afterEach(() => void jest.restoreAllMocks());

  test('it is copied on first need, once, and cannot be written to', async () => {
    const ports = await openPorts();
    expect(readdirSync(local)).toEqual([]);
    const [places] = await Promise.all([ports.openGazetteer(), ports.openGazetteer()]);
    await expect(places.execute('DELETE FROM place')).rejects.toThrow('readonly');
    rmSync(bundled);
    expect(await placesAfterStart()).toEqual([{ name: 'Shibuya' }]);
  });

  test('a new version replaces the old one, and the half copy that a crash left', async () => {
    await placesAfterStart();
    await bundle('b2', 'Umeda');
    writeFileSync(`${local}/places-b2.sqlite.draft`, 'SQLite format 3');
    expect(await placesAfterStart()).toEqual([{ name: 'Umeda' }]);
    expect(readdirSync(local)).toEqual(['places-b2.sqlite']);
  });

  test('a full disk leaves no half copy, and the next need tries again', async () => {
    const ports = await openPorts();
    device.freeBytes = 100;
    await expect(ports.openGazetteer()).rejects.toThrow('ENOSPC');
    expect(readdirSync(local)).toEqual([]);
    device.freeBytes = Infinity;
    expect(await (await ports.openGazetteer()).execute('SELECT name FROM place')).toEqual([{ name: 'Shibuya' }]);
  });
});
