import { wrap, type Remote } from 'comlink';

export interface WorkerCalls<Api> {
  call<Result>(use: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  stop(): void;
}

/** Calls into a worker. Comlink alone would wait for ever on one that failed to load, crashed or was stopped. */
export function workerCalls<Api>(worker: Worker): WorkerCalls<Api> {
  const api = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  let ended: Error | undefined;

  function end(reason: string): void {
    ended ??= new Error(reason);
    worker.terminate();
    for (const reject of waiting) reject(ended);
  }
  worker.addEventListener('error', (event) => end(event.message || 'A part of the app could not be loaded.'));

  return {
    call: (use) =>
      new Promise((resolve, reject) => {
        if (ended) return reject(ended);
        waiting.add(reject);
        use(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    stop: () => end('The storage is closed.'),
  };
}
