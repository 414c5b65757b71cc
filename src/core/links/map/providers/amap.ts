import type { StatedPlace } from '../../../model';
import { hosts, type Parameter } from '../../parts';
import { fromChineseDatum } from '../datums';
import { exact, pointAt, type MapProvider } from '../stated-place';

const HOSTS = hosts('amap.com uri.amap.com wb.amap.com m.amap.com ditu.amap.com surl.amap.com gaode.com');

function fieldsOf(parameter: Parameter): (string | undefined)[] {
  const documented = parameter('position', 'to', 'dest', 'markers');
  if (documented) {
    const [lng, lat, name] = documented.split(/[,|]/);
    return [lat, lng, parameter('name', 'destName') || name];
  }
  // Shared links have the latitude first, and in `p` it follows the place's id.
  if (parameter('p')) return parameter('p').split(',').slice(1);
  if (parameter('q')) return parameter('q').split(',');
  return [parameter('dlat', 'lat'), parameter('dlon', 'lon', 'lng'), parameter('dname', 'poiname', 'name')];
}

export const amap: MapProvider = {
  schemes: ['androidamap', 'iosamap', 'amapuri'],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read(_, parameter): StatedPlace {
    const [lat, lng, name, address] = fieldsOf(parameter);
    const point = pointAt(lat, lng);
    if (!point) return { name: parameter('keyword', 'keywords', 'query', 'name') };
    const isPlain = parameter('coordinate').toLowerCase() === 'wgs84' || parameter('dev') === '1';
    return { name, address, pin: exact(isPlain ? point : fromChineseDatum(point, 'GCJ02')) };
  },
};
