import type { Pin } from '../model';
import { parseCoordinates } from './map/coordinates';
import { readMapLink } from './map/read';
import { exact } from './map/stated-place';
import { readSharedText } from './shared-text';

/** The pin in pasted text: coordinates, a plus code, or the first map link that holds a position, even without `https://`. */
export function readPastedPin(text: string): Pin | null {
  const pins = readSharedText(text).links.map(({ url }) => readMapLink(url)?.pin);
  return pins.find(Boolean) ?? exact(parseCoordinates(text)) ?? readMapLink(`https://${text.trim()}`)?.pin ?? null;
}
