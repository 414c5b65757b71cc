import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { SAMPLE_FILES } from '../testing/towns';
import { downloadGeolonia, readGeolonia } from './geolonia';

const VILLAGE = 'api/ja/東京都/西多摩郡檜原村.json';
let files, requested, folder, site;

const server = createServer((request, response) => {
  const path = decodeURIComponent(request.url!.slice(1));
  requested.push(path);
  response.writeHead(path in files ? 200 : 503).end(JSON.stringify(files[path]));
});
const download = (onProgress = () => {}) => downloadGeolonia(site, folder, onProgress);

beforeEach(async () => {
  [files, requested, folder] = [{ ...SAMPLE_FILES }, [], mkdtempSync(join(tmpdir(), 'towns-'))];
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  site = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

test('downloads every municipality, with progress', async () => {
  const progress = [];
  await download((done, total) => progress.push(`${done}/${total}`));
  expect(progress).toEqual(['1/2', '2/2']);
  expect((await readGeolonia(folder)).map(({ name, towns }) => [name, towns.length])).toEqual([
    ['渋谷区', 4],
    ['西多摩郡檜原村', 2],
  ]);
});

test('asks for nothing the second time', async () => {
  await download();
  requested = [];
  await download();
  expect(requested).toEqual([]);
});

test('names the file that keeps failing, and goes on from there next time', async () => {
  files = Object.fromEntries(Object.entries(SAMPLE_FILES).filter(([path]) => path !== VILLAGE));
  await expect(download()).rejects.toThrow(/Could not download .*status 503/);
  expect(requested.filter((path) => path === VILLAGE)).toHaveLength(3);

  [files, requested] = [SAMPLE_FILES, []];
  await download();
  expect(requested).toEqual([VILLAGE]);
});

test('does not keep an answer that is not the data', async () => {
  files[VILLAGE] = '<html>Sign in to this network</html>';
  await expect(download()).rejects.toThrow("is not Geolonia's address data");
  files = SAMPLE_FILES;
  await download();
  expect(await readGeolonia(folder)).toHaveLength(2);
});

test('refuses a name that would lead out of the folder', async () => {
  files['api/ja.json'] = { '..': ['../../elsewhere'] };
  await expect(download()).rejects.toThrow("is not Geolonia's address data");
  expect(requested).toEqual(['api/ja.json']);
});

test('says which folder it wants', async () => {
  await expect(readGeolonia(folder)).rejects.toThrow("Give the folder that holds Geolonia's api/ folder");
});
