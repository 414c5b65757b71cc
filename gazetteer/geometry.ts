import { distanceKm } from '../src/core/distance';
import type { Point } from '../src/core/model';
import { KM_PER_DEGREE } from '../src/core/places/gazetteer/places';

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

export const meanOf = (points: Point[]): Point => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** How far from `centre` the points extend, outliers aside. */
export const reachOf = (centre: Point, points: Point[]): number =>
  Math.ceil(
    1.2 *
      quantile(
        points.map((point) => distanceKm(centre, point)),
        0.85,
      ),
  );

const CELL_DEGREES = 0.03;

/** Returns a function that lists the things within some kilometres of a point in Japan, nearest first. */
export function indexByPoint<T extends { point: Point }>(things: T[]): (point: Point, km: number) => T[] {
  const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);
  const idOf = (row: number, column: number): number => row * 10_000 + column;
  const cells = Map.groupBy(things, ({ point }) => idOf(cellOf(point.lat), cellOf(point.lng)));

  // The map is taken as flat: this runs many millions of times, over a few kilometres.
  return ({ lat, lng }, km) => {
    const [degrees, narrowing] = [km / KM_PER_DEGREE, Math.cos((lat * Math.PI) / 180)];
    const found: { thing: T; squared: number }[] = [];
    for (let row = cellOf(lat - degrees); row <= cellOf(lat + degrees); row++) {
      for (let column = cellOf(lng - degrees / narrowing); column <= cellOf(lng + degrees / narrowing); column++) {
        for (const thing of cells.get(idOf(row, column)) ?? []) {
          const squared = (thing.point.lat - lat) ** 2 + ((thing.point.lng - lng) * narrowing) ** 2;
          if (squared <= degrees ** 2) found.push({ thing, squared });
        }
      }
    }
    return found.sort((a, b) => a.squared - b.squared).map(({ thing }) => thing);
  };
}
