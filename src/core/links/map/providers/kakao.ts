import { decodeWords, hosts } from '../../parts';
import { exact, latLng, pointAt, readQuery, seenFrom, view, type MapProvider } from '../stated-place';

const HOSTS = hosts('*.map.kakao.com *.map.daum.net');

export const kakao: MapProvider = {
  schemes: ['kakaomap', 'daummaps'],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ host, path }, parameter) {
    const [, kind, rest = ''] = /^\/link\/(\w+)\/(.+)/.exec(path) ?? [];
    const last = decodeWords(rest.split('/').filter(Boolean).at(-1) ?? '');
    if (kind === 'search') return readQuery(last);
    if (kind === 'from' && !rest.includes('/to/')) return {};
    if (kind) {
      const fields = last.split(',');
      const point = pointAt(fields.at(-2), fields.at(-1));
      return { name: fields.slice(0, -2).join(','), pin: (kind === 'roadview' ? view : exact)(point) };
    }

    const point = latLng(parameter('ep', 'p'));
    const isMarked = parameter('ep') !== '' || /(?:^|\/)look$/.test(host + path);
    return isMarked ? { pin: exact(point) } : seenFrom(readQuery(parameter('q')), point);
  },
};
