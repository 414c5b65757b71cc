import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import * as v from 'valibot';
import { BACKEND_LIMITS, INSTALL_ID_HEADER, OrganizeRequestSchema } from '../../src/core/organize/contract';
import type { AskModel } from './ask-model';
import { clientAddress } from './client-address';
import type { Counters } from './counters';

const INSTALL_ID = /^[\w-]{8,64}$/;

const REFUSALS = {
  'bad-install-id': [400, `Send the install id in ${INSTALL_ID_HEADER}: 8 to 64 letters, digits or hyphens.`],
  'bad-request': [400, 'The body must be a JSON object with title, description and note, each within its limit.'],
  'too-large': [413, `The body must be at most ${BACKEND_LIMITS.requestBytes} bytes.`],
  'rate-limited': [429, 'Too many calls. Try again later.'],
  internal: [500, 'The backend failed.'],
  'model-failed': [502, 'The model gave no usable answer.'],
  unavailable: [503, 'Calls cannot be counted just now, so none is accepted.'],
  'model-timeout': [504, 'The model took too long.'],
} as const;

function refuse(c: Context, error: keyof typeof REFUSALS, detail?: Record<string, string | undefined>): Response {
  const [status, message] = REFUSALS[error];
  return c.json({ error, message, ...detail }, status);
}

export function routes(askModel: AskModel, counters: Counters, trustedProxies: number): Hono {
  const app = new Hono();
  const limitBody = bodyLimit({ maxSize: BACKEND_LIMITS.requestBytes, onError: (c) => refuse(c, 'too-large') });

  app.get('/health', async (c) => ((await counters.working()) ? c.json({ status: 'ok' }) : refuse(c, 'unavailable')));

  app.post('/organize', limitBody, async (c) => {
    // The header also keeps other sites' pages out: it needs a CORS preflight, which is never granted.
    const install = c.req.header(INSTALL_ID_HEADER) ?? '';
    if (!INSTALL_ID.test(install)) return refuse(c, 'bad-install-id');
    const request = v.safeParse(OrganizeRequestSchema, await c.req.json().catch(() => null), { abortEarly: true });
    if (!request.success) return refuse(c, 'bad-request', { field: v.getDotPath(request.issues[0]) ?? undefined });

    const peer = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress;
    const address = clientAddress(peer, c.req.header('X-Forwarded-For'), trustedProxies);
    const admission = await counters.admit({ address, install });
    if (admission.verdict === 'uncounted') return refuse(c, 'unavailable');
    if (admission.verdict === 'over') {
      c.header('Retry-After', String(admission.retryAfterSeconds));
      return refuse(c, 'rate-limited', { limit: admission.limit });
    }

    const answer = await askModel(request.output, c.req.raw.signal);
    return 'reply' in answer ? c.json(answer.reply) : refuse(c, answer.problem);
  });

  // Hono's own handler would log the whole error, and with it whatever the error quotes.
  app.onError((error, c) => {
    console.error(`An AI request failed with ${error.name}.`);
    return refuse(c, 'internal');
  });
  return app;
}
