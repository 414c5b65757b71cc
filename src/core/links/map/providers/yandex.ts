import { hosts } from '../../parts';
import { exact, lngLat, readQuery, seenFrom, type MapProvider } from '../stated-place';

const MAPS_HOST = hosts('maps.yandex.*');
const MAIN_HOST = hosts('yandex.*');

/** Longitude comes first everywhere but in a route and in searched text. */
export const yandex: MapProvider = {
  schemes: ['yandexmaps'],
  ownsWebLink: ({ host, path }) =>
    MAPS_HOST.test(host) || (MAIN_HOST.test(host) && /^\/(?:maps|harita|navi|map-widget)(?:\/|$)/.test(path)),
  read(_, parameter) {
    const route = parameter('rtext');
    if (route) return readQuery(route.split('~').slice(1).at(-1) ?? '');
    const marker = lngLat(parameter('whatshere[point]', 'poi[point]', 'pt').split('~', 1)[0] ?? '');
    return marker ? { pin: exact(marker) } : seenFrom(readQuery(parameter('text')), lngLat(parameter('ll')));
  },
};
