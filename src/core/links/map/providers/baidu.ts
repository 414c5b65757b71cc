import type { Point } from '../../../model';
import { decodeWords, hosts } from '../../parts';
import { fromBaiduMetres, fromChineseDatum } from '../datums';
import { exact, latLng, numberIn, view, type MapProvider } from '../stated-place';

const HOSTS = hosts('*.map.baidu.com ditu.baidu.com');

function positionIn(text: string, datum: string): Point | null {
  if (datum === 'wgs84') return latLng(text);
  if (datum !== 'bd09mc') return fromChineseDatum(latLng(text), datum === 'gcj02' ? 'GCJ02' : 'BD09');
  // Metres are met in both orders; in China the easting is always the larger.
  const [a = NaN, b = NaN] = text.split(',').map((number) => numberIn(number));
  return fromBaiduMetres(Math.max(a, b), Math.min(a, b));
}

export const baidu: MapProvider = {
  schemes: ['baidumap', 'bdapp'],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ path }, parameter) {
    const datum = parameter('coord_type').toLowerCase();
    const destination = parameter('destination');
    if (destination) {
      const point = positionIn(/(?:^|latlng:)([-\d.]+,[-\d.]+)/.exec(destination)?.[1] ?? '', datum);
      return { name: /name:([^|]+)/.exec(destination)?.[1] ?? (point ? '' : destination), pin: exact(point) };
    }
    const search = parameter('query');
    const point = positionIn(parameter('location', 'latlng'), datum);
    if (point) return { name: search || parameter('title'), pin: (search ? view : exact)(point) };
    if (path.startsWith('/dir/')) return {};

    const [, x, y] = /\/@(-?[\d.]+),(-?[\d.]+)/.exec(path) ?? [];
    const name = search || decodeWords(/^\/(?:poi|search)\/([^/@]+)/.exec(path)?.[1] ?? '');
    return { name, address: parameter('address'), pin: view(fromBaiduMetres(numberIn(x), numberIn(y))) };
  },
};
