import type { Signal } from '../../core/ports';

/** A signal that is read again whenever the target fires one of these events. */
export function signalOf(get: () => boolean, target: EventTarget, events: string[]): Signal {
  return {
    get,
    subscribe(listener) {
      const subscription = new AbortController();
      for (const event of events) target.addEventListener(event, () => listener(), { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
}

export const foreground = signalOf(() => !document.hidden, document, ['visibilitychange']);
