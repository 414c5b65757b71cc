import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Redis } from 'ioredis';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { organizeCall } from './testing/calls';
import { startModel } from './testing/model';
import { hasRedis, healthBecomes, startBackend, startRedis } from './testing/processes';

if (!hasRedis) {
  const reason = 'The Redis tests need redis-server on the PATH, or TEST_REDIS_URL.';
  if (process.env.CI) throw new Error(reason);
  process.stderr.write(`\nSKIPPED: ${reason}\n\n`);
}

/** A way to Redis that a test can break, without stopping a server that it may not own. */
async function breakableLine(redisUrl: string) {
  const url = new URL(redisUrl);
  const [port, host] = [Number(url.port || 6379), url.hostname];
  const clients: Socket[] = [];
  let up = true;
  const server = createServer((client) => {
    if (!up) return void client.destroy();
    clients.push(client);
    pipeline(client, connect(port, host), client, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    stall: () => clients.forEach((client) => client.unpipe()),
    cut() {
      up = false;
      clients.forEach((client) => client.destroy());
    },
    mend: () => (up = true),
  };
}

describe.skipIf(!hasRedis)('on a real Redis', () => {
  let redis: Awaited<ReturnType<typeof startRedis>>;
  let model: Awaited<ReturnType<typeof startModel>>;
  beforeAll(async () => void (redis = await startRedis()));
  afterAll(() => redis.stop());
  beforeEach(async () => {
    const client = new Redis(redis.url);
    for (const key of await client.keys('saved-places:*')) await client.del(key);
    await client.quit();
    model = await startModel();
    return () => model.close();
  });

  test('two processes admit exactly each limit between them', async () => {
    const limits = { AI_LIMIT_PER_INSTALL: '7', AI_LIMIT_PER_ADDRESS: '11', AI_LIMIT_TOTAL: '31' };
    const env = { ...model.env, ...limits, REDIS_URL: redis.url, TRUSTED_PROXIES: '1' };
    const backends = await Promise.all([startBackend(env), startBackend(env)]);

    async function admittedOf60(install: (n: number) => string, address: (n: number) => string) {
      const statuses = await Promise.all(
        Array.from({ length: 60 }, async (_, n) => {
          const call = organizeCall({ 'X-Install-Id': install(n), 'X-Forwarded-For': address(n) });
          return (await fetch(`${backends[n % 2]!.url}/organize`, call)).status;
        }),
      );
      expect(new Set(statuses)).toEqual(new Set([200, 429]));
      return statuses.filter((status) => status === 200).length;
    }
    const eachInstall = (n: number) => `install-${n}`;
    const eachAddress = (n: number) => `192.0.2.${n}`;

    expect(await admittedOf60(() => 'one-install', eachAddress)).toBe(7);
    expect(await admittedOf60(eachInstall, () => '198.51.100.1')).toBe(11);
    expect(await admittedOf60(eachInstall, eachAddress)).toBe(31 - 7 - 11);
    expect(model.calls).toHaveLength(31);
  });

  test('refuses and spends nothing while Redis is silent or gone, recovers, and stops cleanly', async () => {
    const line = await breakableLine(redis.url);
    const { url, child } = await startBackend({ ...model.env, REDIS_URL: line.url });
    const organize = async () => (await fetch(`${url}/organize`, organizeCall())).status;

    line.stall();
    expect(await organize()).toBe(503);
    line.cut();
    await healthBecomes(url, 503);
    expect(await organize()).toBe(503);
    expect(model.calls).toEqual([]);

    line.mend();
    await healthBecomes(url, 200);
    expect(await organize()).toBe(200);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
