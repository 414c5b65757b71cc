import { readPosition, type Effort, type Whereabouts } from './whereabouts';

export async function locate(effort: Effort): Promise<Whereabouts> {
  if (effort === 'quiet') {
    const permission = await navigator.permissions.query({ name: 'geolocation' }).catch(() => null);
    if (permission?.state !== 'granted') return { problem: permission?.state === 'denied' ? 'denied' : 'unasked' };
  }
  return readPosition(navigator.geolocation, effort === 'precise');
}

/** A page cannot open the browser's settings. */
export const openLocationSettings: (() => void) | null = null;
