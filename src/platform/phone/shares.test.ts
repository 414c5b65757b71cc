import { expect, jest, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { Platform, type PlatformIOSStatic } from 'react-native';
import { phoneShares } from './shares';
import { folders, leaveShare, setAppState } from './testing/device';

const idAt = (second: number) => `${1_800_000_000_000 + second * 1000}-${randomUUID()}`;

test('shares are listed oldest first until they are removed', async () => {
  expect(await phoneShares.list()).toEqual([]);
  // Swift writes its UUIDs in capitals.
  const second = leaveShare('https://b.example/', { id: idAt(2).toUpperCase() });
  const first = leaveShare('喫茶 ☕️\nhttps://a.example/', { id: idAt(1), subject: '星' });
  expect(await phoneShares.list()).toEqual([
    { id: first, text: '喫茶 ☕️\nhttps://a.example/', subject: '星' },
    { id: second, text: 'https://b.example/', subject: '' },
  ]);
  await phoneShares.remove(first);
  await phoneShares.remove(first);
  expect(await phoneShares.list()).toMatchObject([{ id: second }]);
});

test('a draft or a damaged file holds up no other share, and is not deleted', async () => {
  const id = leaveShare('https://a.example/', { id: idAt(2) });
  writeFileSync(`${folders.shares}/draft`, '{"text":"https://b.example/","subject":""}');
  writeFileSync(`${folders.shares}/${idAt(1)}.json`, '{"text":"ht');
  expect(await phoneShares.list()).toMatchObject([{ id }]);
  expect(readdirSync(folders.shares)).toHaveLength(3);
});

test('the app looks for shares whenever it becomes active', () => {
  const look = jest.fn();
  const stop = phoneShares.subscribe(look);
  for (const state of ['background', 'active', 'inactive', 'active'] as const) setAppState(state);
  stop();
  setAppState('active');
  expect(look).toHaveBeenCalledTimes(2);
});

test('an iPad notices, once, a share from the app beside it', async () => {
  const isPad = jest.spyOn(Platform as PlatformIOSStatic, 'isPad', 'get').mockReturnValue(true);
  jest.useFakeTimers();
  const look = jest.fn();
  const stop = phoneShares.subscribe(look);
  async function waitSomeSeconds() {
    for (let second = 0; second < 20; second++) {
      jest.advanceTimersByTime(1000);
      // The files are real, so their reading needs real time.
      await phoneShares.list();
    }
  }
  try {
    await waitSomeSeconds();
    expect(look).not.toHaveBeenCalled();
    leaveShare('https://a.example/');
    await waitSomeSeconds();
    expect(look).toHaveBeenCalledTimes(1);
    stop();
    expect(jest.getTimerCount()).toBe(0);
  } finally {
    jest.useRealTimers();
    isPad.mockRestore();
  }
});
