import { LAST_LABEL_ZOOM } from '../src/core/places/gazetteer/schema';
import { isLocated, isTokyoWard, type Entry, type LocatedEntry } from './entry';

/** A zoom-0 map is 512 pixels wide, so a name gets a square of 128. */
const SQUARES_ACROSS = 4;
const SMALLEST_CITY = 8000;
const FIRST_STATION_ZOOM = 10;

function firstZoomOf(entry: Entry): number | null {
  const { kind, fame, ja } = entry;
  if (kind === 'station') return FIRST_STATION_ZOOM;
  if (kind === 'ward' || isTokyoWard(entry)) return FIRST_STATION_ZOOM - 1;
  // Tokyo is a city only in everyday speech.
  if (kind !== 'municipality' && ja !== '東京都' && (kind !== 'city' || fame < SMALLEST_CITY)) return null;
  return Math.max(0, Math.ceil((6.2 - Math.log10(fame + 1000)) * 3));
}

function squareOf({ point: { lat, lng } }: LocatedEntry, zoom: number): number {
  const across = SQUARES_ACROSS * 2 ** zoom;
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return Math.floor((mercator + 1) * across) * across + Math.floor((lng / 360 + 0.5) * across);
}

/** The first zoom at which each name has a square of the map to itself. Takes the best-known places first. */
export function labelZooms(entries: Entry[]): Map<LocatedEntry, number> {
  const candidates = entries.filter(isLocated).filter((entry) => firstZoomOf(entry) !== null);
  const zooms = new Map<LocatedEntry, number>();
  for (let zoom = 0; zoom <= LAST_LABEL_ZOOM; zoom++) {
    const taken = new Set([...zooms.keys()].map((entry) => squareOf(entry, zoom)));
    for (const entry of candidates) {
      if (zooms.has(entry) || zoom < (firstZoomOf(entry) ?? 0)) continue;
      const square = squareOf(entry, zoom);
      if (zoom === LAST_LABEL_ZOOM || !taken.has(square)) zooms.set(entry, zoom);
      taken.add(square);
    }
  }
  return zooms;
}
