import type { Point } from '../../../model';
import { hosts, parametersOf } from '../../parts';
import { pointOf } from '../coordinates';
import { exact, latLng, pointAt, readQuery, seenFrom, view, type MapProvider } from '../stated-place';

const HOSTS = hosts('openstreetmap.org osm.org');
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

/** Each character halves the world six times, by longitude and latitude in turn. */
function decodeShortLink(code: string): Point | null {
  let [lng, lat, share] = [-180, -90, 1];
  for (const character of code.replaceAll('@', '~')) {
    const digit = DIGITS.indexOf(character);
    for (let bit = 5; bit > 0; bit -= 2) {
      share /= 2;
      lng += ((digit >> bit) & 1) * 360 * share;
      lat += ((digit >> (bit - 1)) & 1) * 180 * share;
    }
  }
  return pointOf(lat, lng);
}

export const openStreetMap: MapProvider = {
  schemes: [],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ path, query, fragment }, parameter) {
    const code = /^\/go\/([\w~@]{3,12})-*$/.exec(path)?.[1];
    if (code) return { pin: (/(?:^|&)m(?:$|[=&])/.test(query) ? exact : view)(decodeShortLink(code)) };
    if (path.startsWith('/directions')) return readQuery(parameter('route').split(';')[1] || parameter('to'));

    const point = pointAt(parameter('lat'), parameter('lon'));
    // "Query features" and "Show address" ask about the point that was clicked.
    if (point && /^\/(?:query|search)/.test(path)) return { pin: exact(point) };

    const marker = pointAt(parameter('mlat'), parameter('mlon')) ?? latLng(parameter('marker'));
    if (marker) return { pin: exact(marker) };
    const [, lat, lng] = parametersOf(fragment)('map').split('/');
    return seenFrom(readQuery(parameter('query')), pointAt(lat, lng) ?? point);
  },
};
