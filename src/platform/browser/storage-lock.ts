/** Held for as long as a tab has the files open. */
const STORAGE = 'storage';
/** Held by the tab that asked last. Losing it is how a tab learns that it should let the storage go. */
const TURN = 'turn';

export interface StorageLock {
  /** Settles when another tab asks for the storage. */
  wanted: Promise<void>;
  /** Aborts just before the storage is let go. */
  held: AbortSignal;
  letGo(): void;
}

export async function isStorageHeld(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === STORAGE);
}

/** Asks whichever tab holds the storage to let it go, and waits until it has. */
export function takeStorage(): Promise<StorageLock> {
  const holding = new AbortController();
  const untilLetGo = new Promise((resolve) => holding.signal.addEventListener('abort', resolve));

  const wanted = new Promise<void>((resolve) => {
    navigator.locks.request(TURN, { steal: true }, () => untilLetGo).catch(() => resolve());
  });
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(STORAGE, () => {
        resolve({ wanted, held: holding.signal, letGo: () => holding.abort() });
        return untilLetGo;
      })
      .catch(reject);
  });
}
