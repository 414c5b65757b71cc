import type { Hono } from 'hono';
import { connectModel } from './ask-model';
import { openCounters } from './counters';
import { routes } from './routes';
import { readSettings } from './settings';

export interface Backend {
  /** Answers POST /organize and GET /health. */
  app: Hono;
  /** Call it once the server has answered its last request. */
  close(): Promise<void>;
}

/** Null when no model is configured. Throws, naming the setting, when one is missing or wrong. */
export function backendFromEnv(env: NodeJS.ProcessEnv): Backend | null {
  const settings = readSettings(env);
  if (!settings) return null;
  const askModel = connectModel(settings.model);
  const counters = openCounters(settings.allowances, settings.redisUrl);
  return { app: routes(askModel, counters, settings.trustedProxies), close: async () => counters.close() };
}
