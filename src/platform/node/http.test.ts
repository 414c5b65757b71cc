import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { nodeHttp } from './http';

const server = setupServer();
beforeAll(() => server.listen({ onUnhandledFrame: 'error' }));
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

const url = 'https://cafe.example/a';
const options = { timeoutMs: 30_000, maxBytes: 100 };
const redirectTo = (location: string) => new HttpResponse(null, { status: 302, headers: { location } });

test('follows redirects, and gives any status as a response', async () => {
  server.use(
    http.get(url, () => redirectTo('/b')),
    http.get('https://cafe.example/b', () => HttpResponse.text('gone', { status: 410 })),
  );
  expect(await nodeHttp.get(url, options)).toEqual({
    status: 410,
    url: 'https://cafe.example/b',
    contentType: 'text/plain',
    bytes: new TextEncoder().encode('gone'),
  });
});

test('posts JSON with the given headers', async () => {
  server.use(
    http.post(url, async ({ request }) =>
      HttpResponse.json([request.headers.get('content-type'), request.headers.get('x-id'), await request.json()]),
    ),
  );
  expect(await nodeHttp.post(url, '1', { ...options, headers: { 'X-Id': '7' } })).toMatchObject({
    bytes: new TextEncoder().encode('["application/json","7",1]'),
  });
});

test.each([
  ['too-many-redirects', () => redirectTo(url), options],
  ['too-large', () => HttpResponse.text('x'.repeat(101)), options],
  ['network', () => HttpResponse.error(), options],
  ['timeout', () => delay('infinite'), { ...options, timeoutMs: 50 }],
])('reports %s', async (failure, answer, limits) => {
  server.use(http.get(url, answer));
  expect(await nodeHttp.get(url, limits)).toMatchObject({ failure });
});
