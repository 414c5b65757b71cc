import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import * as v from 'valibot';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { nodeHttp } from '../../platform/node/http';
import type { Http } from '../ports';
import { askBackend } from './ask-backend';
import { OrganizeRequestSchema } from './contract';

const server = setupServer();
beforeAll(() => server.listen({ onUnhandledFrame: 'error' }));
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

const url = 'https://backend.example/organize';
const post = { title: '喫茶ホシ', description: '渋谷区神宮前2-3-1', note: '' };
const reply = { shopName: '喫茶ホシ', address: '渋谷区神宮前2-3-1', genre: 'Food', tags: ['プリン'] };

function answer(respond: () => Response | Promise<Response>) {
  const received: { id: string | null; body: unknown }[] = [];
  server.use(
    http.post(url, async ({ request }) => {
      received.push({ id: request.headers.get('x-install-id'), body: await request.json() });
      return respond();
    }),
  );
  return received;
}

test('sends the post and the install id, and nothing else', async () => {
  const received = answer(() => HttpResponse.json(reply));
  const item = { ...post, url: 'https://cafe.example/' };
  expect(await askBackend(nodeHttp, url, 'install-1', item)).toEqual({ reply: { ...reply, places: [] } });
  expect(received).toEqual([{ id: 'install-1', body: post }]);
});

test('cuts a long post and long lists to what the backend accepts', async () => {
  const received = answer(() => HttpResponse.json(reply));
  const long = 'あ'.repeat(30_000);
  const names = Array(80).fill('tea');
  await askBackend(nodeHttp, url, 'install-1', {
    title: long,
    description: long,
    note: long,
    genres: names,
    tags: names,
  });
  expect(v.is(OrganizeRequestSchema, received[0]!.body)).toBe(true);
});

test('drops an invented address, whichever backend sent it', async () => {
  answer(() => HttpResponse.json({ ...reply, address: '港区六本木6-10-1' }));
  expect(await askBackend(nodeHttp, url, 'install-1', post)).toEqual({
    reply: { ...reply, address: null, places: [] },
  });
});

test.each([
  ['429', () => new HttpResponse(null, { status: 429 }), 'rate-limited'],
  ['500', () => HttpResponse.json(reply, { status: 500 }), 'server'],
  ['503', () => new HttpResponse(null, { status: 503 }), 'server'],
  ['504', () => new HttpResponse(null, { status: 504 }), 'timeout'],
  ['404', () => new HttpResponse(null, { status: 404 }), 'server'],
  ['broken JSON', () => HttpResponse.text('{"shopName":'), 'bad-reply'],
  ['JSON of another shape', () => HttpResponse.json({ ok: true }), 'bad-reply'],
  ['bytes that are not text', () => new HttpResponse(new Uint8Array([0xff, 0xfe])), 'bad-reply'],
  ['a huge reply', () => HttpResponse.json({ ...reply, padding: 'x'.repeat(200_000) }), 'bad-reply'],
  ['a lost connection', () => HttpResponse.error(), 'network'],
])('%s is a problem, and is not retried', async (_, respond, problem) => {
  const received = answer(respond);
  expect(await askBackend(nodeHttp, url, 'install-1', post)).toEqual({ problem });
  expect(received).toHaveLength(1);
});

test('gives up after 20 seconds', async () => {
  answer(() => delay('infinite').then(() => HttpResponse.json(reply)));
  const hurried = vi.fn<Http['post']>((to, json, options) => nodeHttp.post(to, json, { ...options, timeoutMs: 50 }));
  expect(await askBackend({ ...nodeHttp, post: hurried }, url, 'install-1', post)).toEqual({ problem: 'timeout' });
  expect(hurried.mock.calls[0]![2].timeoutMs).toBe(20_000);
});
