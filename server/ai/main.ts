/** The AI backend alone, as it is deployed: no browser app and no page relay. */
import type { Server } from 'node:http';
import { serve } from '@hono/node-server';
import { BACKEND_LIMITS } from '../../src/core/organize/contract';
import { backendFromEnv } from './backend';
import { wholeNumber } from './settings';

function fail(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

function start(env: NodeJS.ProcessEnv): void {
  const port = wholeNumber(env, 'PORT', 0, 65_535) ?? 4830;
  const hostname = env.HOST || '127.0.0.1';
  const backend = backendFromEnv(env) ?? fail('The backend needs a model. Set AI_BASE_URL and AI_MODEL.');
  // No app waits longer than this, so neither does a slow upload or a shutdown.
  const patience = BACKEND_LIMITS.timeoutMs;
  const serverOptions = { requestTimeout: patience, headersTimeout: patience, connectionsCheckingInterval: 5000 };

  const server = serve({ fetch: backend.app.fetch, port, hostname, serverOptions }, (bound) => {
    const host = hostname.includes(':') ? `[${hostname}]` : hostname;
    console.log(`The AI backend is listening on http://${host}:${bound.port}`);
  }) as Server;
  server.on('error', fail);

  const stop = (): void => {
    if (!server.listening) return;
    server.close(() => void backend.close());
    // A kept-alive connection would otherwise linger after its last answer.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    setTimeout(() => server.closeAllConnections(), patience).unref();
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

try {
  start(process.env);
} catch (error) {
  fail(error);
}
