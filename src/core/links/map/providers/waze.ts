import geohash from 'ngeohash';
import { hosts } from '../../parts';
import { pointOf } from '../coordinates';
import { exact, latLng, readQuery, seenFrom, type MapProvider } from '../stated-place';

const HOSTS = hosts('waze.com ul.waze.com');
const GEOHASH = /^[\db-hjkmnp-z]{7,12}$/;

export const waze: MapProvider = {
  schemes: ['waze'],
  ownsWebLink: ({ host, path }) => HOSTS.test(host) && /^(?:\/[\w-]{2,6})?\/(?:ul|live-?map)\b|^\/?$/.test(path),
  read({ path }, parameter) {
    const hash = /^\/ul\/h(\w+)/.exec(path)?.[1] ?? parameter('h');
    if (GEOHASH.test(hash)) {
      const { latitude, longitude } = geohash.decode(hash);
      return { pin: exact(pointOf(latitude, longitude)) };
    }
    const point = latLng(parameter('to').replace(/^ll\./, '')) ?? latLng(parameter('ll', 'latlng'));
    // Beside a search, the position only says where to look.
    return parameter('q') ? seenFrom(readQuery(parameter('q')), point) : { pin: exact(point) };
  },
};
