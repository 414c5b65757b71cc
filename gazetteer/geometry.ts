import type { Point } from '../src/core/model';
import { kmBetween } from '../src/core/places/gazetteer/places';

function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;
}

/** The median point, which an outlying island does not move. */
export function middleOf(points: Point[]): Point | undefined {
  if (points.length === 0) return undefined;
  const median = (axis: keyof Point): number => {
    const values = points.map((point) => point[axis]);
    return (
      (quantile(values, 0.5) -
        quantile(
          values.map((value) => -value),
          0.5,
        )) /
      2
    );
  };
  return { lat: median('lat'), lng: median('lng') };
}

/** How far from `centre` the points extend, outliers aside. */
export const reachOf = (centre: Point, points: Point[]): number =>
  Math.ceil(
    1.2 *
      quantile(
        points.map((point) => kmBetween(centre, point)),
        0.85,
      ),
  );

/** Returns a function that lists the things within some kilometres of a point in Japan, nearest first. */
export function indexByPoint<T extends { point: Point }>(things: T[]): (point: Point, km: number) => T[] {
  const CELL_DEGREES = 0.05;
  const NARROWEST_CELL_KM = 3.8;
  const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);
  const cells = Map.groupBy(things, ({ point }) => `${cellOf(point.lat)} ${cellOf(point.lng)}`);

  return (point, km) => {
    const rings = Math.ceil(km / NARROWEST_CELL_KM);
    const found: { thing: T; distance: number }[] = [];
    for (let north = -rings; north <= rings; north++) {
      for (let east = -rings; east <= rings; east++) {
        for (const thing of cells.get(`${cellOf(point.lat) + north} ${cellOf(point.lng) + east}`) ?? []) {
          const distance = kmBetween(point, thing.point);
          if (distance <= km) found.push({ thing, distance });
        }
      }
    }
    return found.sort((a, b) => a.distance - b.distance).map(({ thing }) => thing);
  };
}
