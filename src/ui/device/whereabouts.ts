export interface Position {
  lat: number;
  lng: number;
  /** In metres. */
  accuracy: number;
}

/** `unasked`: finding out would have shown the system's question. `off`: the device's location is switched off. */
export type LocationProblem = 'unasked' | 'denied' | 'off' | 'timeout';

export type Whereabouts = { position: Position } | { problem: LocationProblem };

/** `quiet` never shows the system's question. `precise` waits for the satellites. */
export type Effort = 'quiet' | 'ask' | 'precise';

interface Geolocation {
  getCurrentPosition(
    found: (fix: { coords: { latitude: number; longitude: number; accuracy: number } }) => void,
    failed: (error: { code: number }) => void,
    options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
  ): void;
}

/** By the W3C's error codes, which the phone's library uses too. */
const PROBLEMS: Record<number, LocationProblem> = { 1: 'denied', 2: 'off' };

export function readPosition(geolocation: Geolocation, precise: boolean): Promise<Whereabouts> {
  return new Promise((resolve) =>
    geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ position: { lat: latitude, lng: longitude, accuracy } }),
      ({ code }) => resolve({ problem: PROBLEMS[code] ?? 'timeout' }),
      { enableHighAccuracy: precise, timeout: 15_000, maximumAge: precise ? 5000 : 60_000 },
    ),
  );
}
