import { expect, test } from 'vitest';
import { gazetteer } from './testing/real';

const names = async (...query) => (await gazetteer.search(...query)).map(({ name }) => name);

test.each(['下北', 'しもきた', 'シモキタ', 'ｼﾓｷﾀ', 'shimokita', 'Simokita'])(
  '%s offers Shimokitazawa',
  async (typed) => {
    expect((await names(typed, 'en'))[0]).toMatch(/^Shimokitazawa Station, /);
  },
);

test('names are in the language asked for', async () => {
  expect((await names('pari', 'ja')).slice(0, 3)).toContain('パリ（フランス）');
  expect((await names('パリ', 'en'))[0]).toBe('Paris, Île-de-France, France');
});

test.each(['s', '本町', 'springfield'])('%s gives eight names that differ', async (typed) => {
  expect(new Set(await names(typed, 'en')).size).toBe(8);
});

test('the nearer namesake comes first', async () => {
  expect((await names('日本橋駅', 'ja', { lat: 34.7, lng: 135.5 }))[0]).toContain('大阪府');
  expect((await names('日本橋駅', 'ja', { lat: 35.7, lng: 139.7 }))[0]).toContain('東京都');
});

test('takes a whole address, and one that stops within its town', async () => {
  expect((await names('東京都渋谷区神宮前2-3-1', 'ja'))[0]).toContain('東京都渋谷区神宮前');
  expect((await names('渋谷区神宮', 'ja'))[0]).toBe('東京都渋谷区神宮前');
});

test.each(['', ' ', '%', '駅', 'zzzzqq'])('"%s" finds nothing', async (typed) => {
  expect(await names(typed, 'en')).toEqual([]);
});
