import { getDistance } from 'geolib';
import type { Point } from './model';

const MEAN_RADIUS_KM = 6371.0088;
/** geolib measures on a sphere as wide as the equator, which makes every distance 0.1% too long. */
const GEOLIB_RADIUS_M = 6_378_137;
const UNROUNDED = 0;

/** The haversine distance: a straight line over the Earth's surface. */
export const distanceKm = (a: Point, b: Point): number =>
  (getDistance(a, b, UNROUNDED) / GEOLIB_RADIUS_M) * MEAN_RADIUS_KM;
