import type { ChildProcess } from 'node:child_process';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createServer } from 'node:net';
import { onTestFinished, vi } from 'vitest';

/** Resolves with what `ready` matches in the output, and rejects with the output if the process ends first. */
function printed(child: ChildProcess, ready: RegExp): Promise<string> {
  let output = '';
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on('data', (chunk) => {
        const match = ready.exec((output += chunk));
        if (match) resolve(match[0].trim());
      });
    }
    child.on('error', reject).on('close', (status) => reject(new Error(`Ended with status ${status}: ${output}`)));
  });
}

export const healthBecomes = (url: string, status: number) =>
  vi.waitUntil(async () => (await fetch(`${url}/health`)).status === status, { timeout: 30_000 });

/** The real backend in a process of its own, until the test ends. */
export async function startBackend(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/ai/main.ts'], { env: { PORT: '0', ...env } });
  onTestFinished(() => void child.kill('SIGKILL'));
  const url = await printed(child, /http:\S+\n/);
  await healthBecomes(url, 200);
  return { url, child };
}

export const hasRedis = Boolean(process.env.TEST_REDIS_URL) || !spawnSync('redis-server', ['--version']).error;

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The Redis at TEST_REDIS_URL, or else a new one on loopback. */
export async function startRedis(): Promise<{ url: string; stop(): void }> {
  if (process.env.TEST_REDIS_URL) return { url: process.env.TEST_REDIS_URL, stop() {} };
  const port = await freePort();
  const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', '']);
  await printed(child, /ready to accept connections/i);
  return { url: `redis://127.0.0.1:${port}`, stop: () => void child.kill() };
}
