import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { OrganizeReply } from './contract';
import { dropUnsupported } from './support';

const check = (description: string, reply: Partial<OrganizeReply>) =>
  dropUnsupported(
    { shopName: null, address: null, genre: 'Food', tags: ['tea'], places: [], ...reply },
    { title: '', description, note: '' },
  );

test.each([
  ['Kissa Hoshi', 'went to ＫＩＳＳＡ　ＨＯＳＨＩ today'],
  ['Kissa Hoshi', 'thanks @kissa_hoshi.tokyo'],
  ['Kissa Hoshi', '#kissahoshitokyo'],
  ['Café Été', 'CAFE ETE!'],
  ["Nina's Bar & Grill", 'Ninas bar and grill'],
  ['The Copper Pot', 'dinner at Copper Pot'],
  ['喫茶 ホシ', '今日は喫茶ﾎｼへ'],
  ['麺屋つばめ 渋谷店', '渋谷の麺屋つばめに行った'],
  ['Paper Moon Ginza', 'Paper Moon has opened in Ginza'],
  ['喫茶星（Kissa Hoshi）', '喫茶星 @kissa_hoshi'],
  ['별빛다방', '별빛다방에 갔어요'],
])('keeps the name %s from %s', (shopName, text) => {
  expect(check(text, { shopName }).shopName).toBe(shopName);
});

test.each([
  ['Kissa Hoshi', 'a lovely kissa in town'],
  ['Shibuya Coffee', 'the best coffee in Shibuya'],
  ['Rin', 'cold drinks #drinks'],
  ['Paper Moon Ginza', 'Paper Moon has opened'],
  ['麺屋つばめ 新宿店', '渋谷の麺屋つばめ'],
  ['星野珈琲', '星がきれいな野原で珈琲'],
  ['—', 'tea — cake'],
])('drops the name %s from %s', (shopName, text) => {
  expect(check(text, { shopName }).shopName).toBeNull();
});

test.each([
  ['2-3-1 Jingumae, Shibuya, Tokyo', '📍2 Chome-3-1 Jingumae, Shibuya City, Tokyo'],
  ['2-3-1 Jingumae, Shibuya-ku, Tokyo', 'Tokyo, Shibuya, Jingumae 2–3–1'],
  ['東京都渋谷区神宮前2-3-1', '東京都 渋谷区 神宮前２ー３ー１'],
  ['東京都渋谷区神宮前2-3-1', '東京都渋谷区神宮前二丁目3番1号'],
  ['〒150-0001 東京都渋谷区神宮前2丁目13-1 星ビル2F', '〒1500001\n東京都渋谷区神宮前二丁目十三番一号\n星ビル2階'],
  ['三重県四日市市諏訪町1-5', '三重県四日市市諏訪町1番5号'],
  ['12 West 4th Street, New York, NY 10012', '12 W. 4th St\nNew York NY 10012'],
  ['Jingumae 2-3-1, Shibuya', '2-3-1 Jingumae, Shibuya'],
  ['Torstraße 12, 10119 Berlin', 'Torstr. 12, 10119 Berlin'],
  ['札幌市中央区南3条西5丁目', '札幌市中央区南三条西五丁目'],
  ['渋谷駅', '渋谷駅から徒歩5分'],
])('keeps the address %s from %s', (address, text) => {
  expect(check(text, { address }).address).toBe(address);
});

test.each([
  ['2-3-1 Jingumae, Shibuya, Tokyo 150-0001, Japan', '2-3-1 Jingumae, Shibuya', '2-3-1 Jingumae, Shibuya'],
  ['〒150-0001 東京都渋谷区神宮前2-3-1', '渋谷区神宮前2-3-1', '渋谷区神宮前2-3-1'],
  ['12 Rue Neuve, 75004 Paris, France', '12 rue Neuve, Paris', '12 Rue Neuve, Paris'],
  ['12 Soho Square, London W1D 3QF, UK', '12 Soho Sq, London', '12 Soho Square, London'],
  ['12 Main Street, Springfield, IL 62701', 'at 12 Main St', '12 Main Street'],
])('takes what the model added out of %s', (address, text, kept) => {
  expect(check(text, { address }).address).toBe(kept);
});

test.each([
  ['2-3-1 Jingumae, Shibuya, Tokyo', 'a café in Jingumae, Shibuya, Tokyo'],
  ['2-3-1 Jingumae, Shibuya', '2-3-11 Jingumae, Shibuya'],
  ['2-3-1 Jingumae, Shibuya', '3-2-1 Jingumae, Shibuya'],
  ['2-3-1 Ebisu, Shibuya', '2-3-1 Jingumae, Shibuya'],
  ['東京都渋谷区神宮前2-3-1', '東京都渋谷区神宮前のカフェ。2人で3品、1時間'],
  ['東京都渋谷区神宮前', '東京の渋谷でランチ'],
  ['12 Main Street', 'Main Street, 12 seats'],
  ['12 Main Street', '112 Main Street'],
  ['Calle Mayor, 12, Madrid', 'Calle Mayor, Madrid'],
  ['150-0001', '150-0001'],
])('drops the address %s from %s', (address, text) => {
  expect(check(text, { address }).address).toBeNull();
});

test('the title and the note are support too', () => {
  const reply = { shopName: 'Paper Moon', address: '12 Main St', genre: null, tags: [], places: [] };
  expect(dropUnsupported(reply, { title: 'Paper Moon', description: '', note: '12 Main St' })).toEqual(reply);
});

test('invented places leave a round-up, and the first real one leads it', () => {
  const places = ['Paper Moon', 'Blue Door', 'Copper Pot'].map((shopName) => ({ shopName, address: '9 Elm Rd' }));
  expect(check('1. Paper Moon 2. Copper Pot', { shopName: 'Red Fox', places })).toEqual({
    shopName: 'Paper Moon',
    address: null,
    genre: 'Food',
    tags: ['tea'],
    places: [{ shopName: 'Copper Pot', address: null }],
  });
});

const pieces = ['東京都', '渋谷区', '神宮前', '2-3-1', '二丁目', '12', 'Main', 'St', 'Tokyo', '150-0001', ', ', ' '];
const phrase = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 6 }).map((list) => list.join(' '));

test('a name copied from the post is kept, and nothing is kept from an unrelated post', async () => {
  const property = fc.property(phrase, phrase, phrase, (before, copied, after) => {
    const shopName = `Paper ${copied} Moon`;
    expect(check(`${before}\n${shopName}\n${after}`, { shopName }).shopName).toBe(shopName);
    expect(check('a quiet afternoon', { shopName: copied, address: copied })).toMatchObject({
      shopName: null,
      address: null,
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('checking again, as the app does after the backend, changes nothing', async () => {
  const property = fc.property(phrase, phrase, (text, address) => {
    const once = check(text, { address });
    expect(check(text, once)).toEqual(once);
  });
  await fc.assert(property, { seed: 1, numRuns: 2000 });
});
