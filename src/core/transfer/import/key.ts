import { linkIdentity } from '../../links/identity';
import { googlePlaceKey, isGoogleMaps } from '../../links/map/providers/google';
import { readMapLink } from '../../links/map/read';
import { targetOf } from '../../links/wrappers';
import type { Point } from '../../model';
import { fold } from '../../text/fold';
import { linkOf, type Entry } from '../entry';

type Keyed = Pick<Entry, 'title' | 'url' | 'shopName' | 'address' | 'pin'>;

/** To about a metre. */
const spot = (point: Point | undefined): string => (point ? `${point.lat.toFixed(5)},${point.lng.toFixed(5)}` : '');

function hasPlaceId(url: string): boolean {
  const target = url.includes('google') ? targetOf(url) : null;
  return target !== null && isGoogleMaps(target) && /^c?id /.test(googlePlaceKey(target) ?? '');
}

/** Whether the link alone tells the entry from any other, as a round-up's link does not. */
function isToldByLink(entry: Keyed): boolean {
  const { url, shopName, address, pin } = entry;
  const isLocated = address !== undefined || pin?.precision === 'exact';
  if (url === undefined) return isLocated;
  if ((!shopName && !address && !pin) || hasPlaceId(url)) return true;
  const stated = readMapLink(url);
  if (!stated) return false;
  if (!shopName && address === stated.address && spot(pin) === spot(stated.pin)) return true;
  // The map link that it was given on an earlier import, since when its address may have been geocoded.
  return isLocated && url === linkOf({ ...entry, url: undefined, pin: stated.pin });
}

/**
 * Equal for two entries that are the same link or place. It is the `linkIdentity` of the entry's link, followed, only
 * where several places may share that link, by a line break and the place.
 */
export function entryKey(entry: Keyed): string {
  const identity = linkIdentity(linkOf(entry));
  if (isToldByLink(entry)) return identity;
  return `${identity}\n${fold(entry.shopName ?? entry.title)}\n${spot(entry.pin) || fold(entry.address ?? '')}`;
}
