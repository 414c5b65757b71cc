import type { StatedPlace } from '../../../model';
import { hosts } from '../../parts';
import { exact, latLng, pointAt, readQuery, seenFrom, type MapProvider } from '../stated-place';

const HOSTS = hosts('*.bing.com');

/** `point.LAT_LNG_NAME`, `pos.LAT_LNG_NAME` or `adr.ADDRESS`. */
function readEntry(entry: string): StatedPlace {
  if (entry.startsWith('adr.')) return readQuery(entry.slice(4));
  const [lat, lng, name] = entry.replace(/^(?:point|pos)\./, '').split('_');
  const pin = exact(pointAt(lat, lng));
  return pin ? { pin, name } : {};
}

export const bing: MapProvider = {
  schemes: [],
  ownsWebLink: ({ host, path }) => HOSTS.test(host) && /^\/maps(?:\/|$)/i.test(path),
  read(_, parameter) {
    const route = parameter('rtp');
    if (route) return readEntry(route.split('~').slice(1).at(-1) ?? '');
    const marker = readEntry(parameter('sp', 'ppois').split('~', 1)[0] ?? '');
    return marker.pin ? marker : seenFrom(readQuery(parameter('where1', 'q')), latLng(parameter('cp'), '~'));
  },
};
