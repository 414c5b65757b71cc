import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { whileLocked } from './lock';

const folder = mkdtempSync(join(tmpdir(), 'lock-'));
const file = join(folder, 'lock');
afterAll(() => rmSync(folder, { recursive: true }));

test('callers take turns', async () => {
  const steps = [];
  const work = async () => {
    steps.push('start');
    await setTimeout(20);
    steps.push('end');
  };
  await Promise.all([whileLocked(file, work), whileLocked(file, work)]);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

test('a failure frees the lock', async () => {
  await expect(whileLocked(file, () => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  expect(await whileLocked(file, async () => 'next')).toBe('next');
});
