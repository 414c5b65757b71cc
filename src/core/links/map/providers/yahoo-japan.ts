import { hosts } from '../../parts';
import { exact, pointAt, readQuery, seenFrom, type MapProvider } from '../stated-place';

const HOSTS = hosts('map.yahoo.co.jp maps.loco.yahoo.co.jp');

export const yahooJapan: MapProvider = {
  schemes: [],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ path }, parameter) {
    const destination = pointAt(parameter('toLat'), parameter('toLon'));
    if (destination) return { name: parameter('to'), pin: exact(destination) };
    if (path.startsWith('/route')) return readQuery(parameter('to'));

    const asked = readQuery(parameter('q', 'p'));
    const centre = pointAt(parameter('lat'), parameter('lon'));
    // With `gid` the place is known by its id, and the position is only the camera's.
    const isMarked = path.startsWith('/place') && !parameter('gid');
    const marker = pointAt(parameter('hlat'), parameter('hlon')) ?? (isMarked ? centre : null);
    return marker ? { ...asked, pin: exact(marker) } : seenFrom(asked, centre);
  },
};
