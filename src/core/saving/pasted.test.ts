import { expect, it } from 'vitest';
import { readPasted } from './pasted';

it('keeps the lines round a single link as its text', () => {
  expect(readPasted('喫茶ほし\nhttps://example.jp/x。')).toMatchObject({
    links: [{ url: 'https://example.jp/x', title: '喫茶ほし' }],
    linesKept: true,
  });
});

it('keeps a stray line in a list of links out of every item', () => {
  const pasted = readPasted('https://a.example/1\r\n  abc \r\nRamen https://a.example/2 https://a.example/3');
  expect(pasted.linklessLines).toEqual(['abc']);
  expect(pasted.links.map(({ url }) => url)).toEqual([
    'https://a.example/1',
    'https://a.example/2',
    'https://a.example/3',
  ]);
  expect(JSON.stringify(pasted.links)).not.toContain('abc');
});
