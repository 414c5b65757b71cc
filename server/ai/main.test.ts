import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { askBackend } from '../../src/core/organize/ask-backend';
import { nodeHttp } from '../../src/platform/node/http';
import { organizeCall } from './testing/calls';
import { CAFE_POST, CAFE_REPLY, startModel } from './testing/model';
import { startBackend } from './testing/processes';

const patiently = { timeout: 15_000 };

async function startWithHeldModel() {
  let release!: (reply: object) => void;
  const model = await startModel(() => new Promise<object>((resolve) => (release = resolve)));
  onTestFinished(() => model.close());
  const asked = () => vi.waitUntil(() => model.calls[0], patiently);
  return { ...(await startBackend(model.env)), asked, answer: () => release(CAFE_REPLY) };
}

test('says what to set when there is no model', async () => {
  await expect(startBackend({})).rejects.toThrow(/status 1: .*Set AI_BASE_URL and AI_MODEL/s);
});

test("on SIGTERM it takes no more calls, answers the app's call in hand, and exits", async () => {
  const { url, child, asked, answer } = await startWithHeldModel();
  const pending = askBackend(nodeHttp, `${url}/organize`, 'install-1', CAFE_POST);
  await asked();
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), patiently);
  answer();
  expect(await pending).toEqual({ reply: { ...CAFE_REPLY, places: [] } });
  expect(await exit).toEqual([0, null]);
});

test('hangs up on the model when the caller leaves', async () => {
  const { url, asked } = await startWithHeldModel();
  const caller = new AbortController();
  const pending = fetch(`${url}/organize`, { ...organizeCall(), signal: caller.signal });
  const call = await asked();
  caller.abort();
  await expect(pending).rejects.toThrow();
  await vi.waitFor(() => expect(call.abandoned).toBe(true), patiently);
});
