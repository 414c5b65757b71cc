import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A small web site on loopback, for the demo and for tests. */
export interface Site {
  /** As SAVED_PLACES_ALLOW_HOSTS wants it. */
  host: string;
  /** The path and query of each request so far. */
  requests: string[];
  url(path: string): string;
  /** Answers this path, whatever its query, and returns its address. */
  serve(path: string, answer: RequestListener): string;
  close(): Promise<void>;
}

export const content =
  (type: string, body: string | Uint8Array, status = 200): RequestListener =>
  (_request, response) =>
    response.writeHead(status, { 'Content-Type': type }).end(body);

export const redirect =
  (to: string): RequestListener =>
  (_request, response) =>
    response.writeHead(302, { Location: to }).end();

export async function startSite(port = 0): Promise<Site> {
  const answers = new Map<string | undefined, RequestListener>();
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url ?? '');
    const answer = answers.get(request.url?.split('?')[0]) ?? content('text/plain', 'Not found', 404);
    answer(request, response);
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const url = (path: string): string => `http://${host}${path}`;
  return {
    host,
    requests,
    url,
    serve(path, answer) {
      answers.set(path, answer);
      return url(path);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
