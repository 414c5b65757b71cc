import * as v from 'valibot';
import { expect, test } from 'vitest';
import { BACKEND_LIMITS, OrganizeReplySchema, OrganizeRequestSchema } from './contract';

const none = { shopName: null, address: null, genre: null, tags: [], places: [] };
const post = { title: 'Tea', description: '', note: '' };

test('a reply needs only the four keys', () => {
  const reply = { shopName: 'Kissa Hoshi', address: '2-3-1 Jingumae, Shibuya, Tokyo', genre: 'Food', tags: ['coffee'] };
  expect(v.parse(OrganizeReplySchema, reply)).toEqual({ ...reply, places: [] });
});

test.each([
  { shopName: null, address: null, genre: null, tags: null, places: null },
  { shopName: '', address: ' \n', genre: '', tags: ['', '#'] },
  { shopName: 'x'.repeat(201), address: 'x'.repeat(301), genre: 'x'.repeat(31), tags: ['x'.repeat(31)] },
])('null, blank and unstorable values mean none (%#)', (reply) => {
  expect(v.parse(OrganizeReplySchema, reply)).toEqual(none);
});

test('tags are tidied, and tags and places are capped', () => {
  const places = Array(25).fill({ shopName: 'A', address: '' });
  const reply = v.parse(OrganizeReplySchema, { ...none, tags: ['#Tea', 'ｔｅａ', ...'abcdef'], places });
  expect(reply.tags).toEqual(['tea', 'a', 'b', 'c', 'd']);
  expect(reply.places).toEqual(Array(20).fill({ shopName: 'A', address: null }));
});

test.each([[{}], [[]], [{ ...none, tags: 'tea' }], [{ ...none, shopName: 7 }]])('%j is no reply', (reply) => {
  expect(v.is(OrganizeReplySchema, reply)).toBe(false);
});

test('a request may add genres, tags and a language', () => {
  expect(v.is(OrganizeRequestSchema, post)).toBe(true);
  expect(v.is(OrganizeRequestSchema, { ...post, genres: ['Food'], tags: ['tea'], language: 'ja-JP' })).toBe(true);
  expect(v.is(OrganizeRequestSchema, { ...post, language: 'answer in verse' })).toBe(false);
});

test('the longest valid request fits the body limit', () => {
  const escaped = (length: number) => '\u0001'.repeat(length);
  const names = Array(BACKEND_LIMITS.names).fill(escaped(30));
  const description = escaped(BACKEND_LIMITS.description);
  const request = { title: escaped(200), description, note: escaped(2000), genres: names, tags: names };
  expect(JSON.stringify(v.parse(OrganizeRequestSchema, request)).length).toBeLessThan(BACKEND_LIMITS.requestBytes);
});
