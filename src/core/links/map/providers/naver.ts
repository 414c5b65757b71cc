import type { Point, StatedPlace } from '../../../model';
import { decodeWords, hosts } from '../../parts';
import { pointOf } from '../coordinates';
import { fromMercatorMetres } from '../datums';
import { exact, numberIn, pointAt, readQuery, seenFrom, type MapProvider } from '../stated-place';

const HOSTS = hosts('*.map.naver.com *.place.naver.com');

/** `X,Y` in Web Mercator metres or in degrees. A small first number is a zoom, since Naver maps only Korea. */
function positionIn(text: string): Point | null {
  const [x = NaN, y = NaN] = text.split(',', 2).map((number) => numberIn(number));
  if (x > 1e6) return fromMercatorMetres(x, y);
  return x > 100 ? pointOf(y, x) : null;
}

function readStop(segment: string): StatedPlace {
  return { pin: exact(positionIn(decodeWords(segment))), name: decodeWords(segment.split(',')[2] ?? '') };
}

export const naver: MapProvider = {
  schemes: ['nmap'],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ scheme, host, path }, parameter) {
    // A route is written start, destination, then the stops between.
    const stop = /\/(?:directions\/[^/]*|entry\/(?:address|coordinates))\/([^/]*)/.exec(path)?.[1];
    if (stop !== undefined) return readStop(stop);
    const destination = pointAt(parameter('dlat', 'elat'), parameter('dlng', 'elng'));
    if (destination) return { name: parameter('dname', 'etext'), pin: exact(destination) };

    const name = parameter('name', 'title');
    const point = pointAt(parameter('lat'), parameter('lng'));
    const isCamera = scheme === 'nmap' && host === 'map';
    if (point && !isCamera) return { name, pin: exact(point) };
    const search = parameter('query') || decodeWords(/\/search\/([^/]+)/.exec(path)?.[1] ?? '');
    return seenFrom(readQuery(search), point ?? positionIn(parameter('c')));
  },
};
