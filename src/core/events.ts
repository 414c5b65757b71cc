import type { Unsubscribe } from './ports';

export interface Events<T> {
  emit(event: T): void;
  subscribe(listener: (event: T) => void): Unsubscribe;
}

export function createEvents<T = void>(): Events<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
