import { createContext, useContext, useEffect, useState, type Dispatch, type SetStateAction } from 'react';

/** One for each open screen, held outside the boundary that catches its crashes. */
export const KeptContext = createContext<Map<string, unknown> | null>(null);

/** `useState` for what the user has typed: if the screen crashes, it is still there after Retry. */
export function useKeptState<T>(key: string, initial: T): [T, Dispatch<SetStateAction<T>>] {
  const kept = useContext(KeptContext);
  const [value, setValue] = useState(kept?.has(key) ? (kept.get(key) as T) : initial);
  useEffect(() => void kept?.set(key, value), [kept, key, value]);
  return [value, setValue];
}
