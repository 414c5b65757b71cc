import gcoord from 'gcoord';
import { isPointInPolygon } from 'geolib';
import type { Point } from '../../model';
import { pointOf } from './coordinates';

/** A rough outline as `lng,lat` corners. The usual bounding box would also shift Korea and western Japan. */
const MAINLAND_CHINA = `124.2,39.8 124.42,40.12 126,40.9 126.9,41.8 128.1,41.4 128.1,42 129.2,42.2 129.9,43 130.6,42.45
  131.3,43.4 131,44.9 133.1,45.1 134.7,48.3 131,47.7 130.6,48.9 127.6,49.8 127.5,50.26 126,52.8 123.5,53.5 120.8,53.3
  119.2,50.3 117.8,49.5 116.7,49.8 115.5,48.1 118.5,48 119.9,46.7 116.6,46.3 111.9,45.1 111.9,43.7 110.4,42.8 105,41.6
  100.8,42.7 96.4,42.7 95.3,44.3 90.9,45.3 91,46.9 87.8,49.2 85.5,47.1 83,47.2 82.3,45.3 79.9,44.9 80.8,43.2 80.2,42.1
  76.5,40.4 74.8,40.5 73.6,39.4 74.9,37.2 77.8,35.5 79,34 78.7,31.5 81.1,30.1 82.1,30.3 86,28 88.8,28.1 89,27.3
  89.6,28.2 91.7,27.8 94.6,29.3 96.1,29.4 97.4,28.3 98.7,27.5 98.7,25.9 97.6,24.8 97.6,23.9 98.9,24.1 99.2,22.1
  100.2,21.5 101.8,21.15 101.7,22.5 103.95,22.5 105.3,23.35 106.7,22.85 106.7,22 108,21.53 108.2,18 110.5,17.9
  113.5,21.9 113.52,22.215 113.65,22.215 113.87,22.43 114.05,22.51 114.12,22.53 114.23,22.55 114.45,22.56 114.6,22.2
  117.5,23.3 118.2,24.4 118.22,24.54 118.6,24.54 119.9,25.3 119.85,26.3 123,29.5 123.3,37.5`
  .split(/\s+/)
  .map((corner) => corner.split(',').map(Number) as [number, number]);

const inMainlandChina = ({ lat, lng }: Point): boolean =>
  lng > 73 && lng < 135 && isPointInPolygon([lng, lat], MAINLAND_CHINA);

const inHongKongOrMacau = ({ lat, lng }: Point): boolean => lat > 22 && lat < 22.6 && lng > 113.5 && lng < 114.5;

type Datum = 'WGS84' | 'GCJ02' | 'BD09' | 'BD09MC' | 'WebMercator';

function convert(x: number, y: number, from: Datum, to: Datum): Point | null {
  // No projection reaches further, and the library throws on what is not a number.
  if (!(Math.abs(x) < 2.1e7 && Math.abs(y) < 2.1e7)) return null;
  const [lng, lat] = gcoord.transform<[number, number]>([x, y], gcoord[from], gcoord[to]);
  return pointOf(lat, lng);
}

/** Chinese services shift positions by some hundreds of metres at home, and not at all abroad. */
export function fromChineseDatum(point: Point | null, datum: 'GCJ02' | 'BD09'): Point | null {
  const isShifted = point && (inMainlandChina(point) || inHongKongOrMacau(point));
  return isShifted ? convert(point.lng, point.lat, datum, 'WGS84') : point;
}

/** Google's own positions are shifted on the mainland only. */
export const fromGoogleDatum = (point: Point | null): Point | null =>
  point && inMainlandChina(point) ? fromChineseDatum(point, 'GCJ02') : point;

export const fromBaiduMetres = (x: number, y: number): Point | null =>
  fromChineseDatum(convert(x, y, 'BD09MC', 'BD09'), 'BD09');

export const fromMercatorMetres = (x: number, y: number): Point | null => convert(x, y, 'WebMercator', 'WGS84');
