import { http, HttpResponse, type HttpResponseResolver } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { nodeHttp } from '../../../platform/node/http';
import { fetchPreview } from '../fetch-preview';

export const page =
  (html: string, status = 200) =>
  () =>
    HttpResponse.html(html, { status });

export const redirect = (location: string) => () => new HttpResponse(null, { status: 302, headers: { location } });

export const preview = (url: string) => fetchPreview(nodeHttp, url, 'en');

/** A web that holds only what a test serves. A request for anything else fails that test. */
export function mockWeb() {
  const server = setupServer();
  const unexpected: string[] = [];
  const refuse = http.all('*', ({ request }) => {
    unexpected.push(request.url);
    return HttpResponse.error();
  });
  beforeAll(() => {
    server.listen({ onUnhandledFrame: 'error' });
    server.resetHandlers(refuse);
  });
  afterEach(() => {
    server.resetHandlers(refuse);
    expect(unexpected.splice(0)).toEqual([]);
  });
  afterAll(() => server.close());
  return (answers: Record<string, HttpResponseResolver>) =>
    server.use(...Object.entries(answers).map(([url, answer]) => http.get(url, answer)));
}
