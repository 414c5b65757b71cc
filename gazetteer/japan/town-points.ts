/** Corrects the surveyed points of towns with what their surroundings show. */
import { distanceKm } from '../../src/core/distance';
import type { Point } from '../../src/core/model';
import { isLocated, type Entry } from '../entry';
import { indexByPoint, meanOf, middleOf } from '../geometry';

const NEIGHBOURS = 6;
/** A town is wide if its third nearest neighbour is farther than this. */
const WIDE_KM = 0.8;
const PULL = { hamlets: 0.5, station: 0.4, neighbours: 0.25 };

/** In a wide town, addresses lie towards its hamlets, its station and the next towns, and not in its hills. */
export function pullTowardsPeople(towns: Entry[], stations: { point: Point }[]): void {
  const located = towns.filter(isLocated);
  const townsNear = indexByPoint(located.map(({ point }) => ({ point })));
  const stationsNear = indexByPoint(stations);
  for (const town of located) {
    const { point, parts = [] } = town;
    if (parts.some(({ name }) => Number(name)) || townsNear(point, WIDE_KM).length > 3) continue;
    const neighbours = townsNear(point, 6)
      .slice(1, NEIGHBOURS + 1)
      .map((near) => near.point);
    const widthKm = neighbours[2] ? distanceKm(point, neighbours[2]) : Infinity;
    const pulls = [
      { to: parts.length > 2 ? meanOf(parts.map((part) => part.point)) : undefined, share: PULL.hamlets },
      { to: stationsNear(point, Math.min(widthKm * 1.2, 3))[0]?.point, share: PULL.station },
      { to: neighbours.length === NEIGHBOURS ? meanOf(neighbours) : undefined, share: PULL.neighbours },
    ];
    const moved = (axis: keyof Point): number =>
      pulls.reduce((sum, { to = point, share }) => sum + (to[axis] - point[axis]) * share, point[axis]);
    town.point = { lat: moved('lat'), lng: moved('lng') };
  }
}

const ADJACENT_POSTCODES = [-3, -2, -1, 1, 2, 3];
const CLUSTER_KM = 0.35;

/**
 * A ward of Kyoto may have several towns of one name, and the survey has only one of them. Each has its own postcode,
 * among those of the towns around it. Returns the towns with each such namesake after its original.
 */
export function separateNamesakes(towns: Entry[]): Entry[] {
  const single = towns.filter(isLocated).flatMap((town) => {
    const codes = [...(town.postcodes ?? [])].filter((code) => code % 10_000 < 8500);
    return codes.length === 1 ? codes.map((code) => [code, town.point] as const) : [];
  });
  const pointOfCode = new Map(single);

  return towns.flatMap((town) => {
    const { point, postcodes = new Set(), parts = [] } = town;
    if (!point || postcodes.size < 2 || parts.length > 0) return town;
    const namesakes = [...postcodes].flatMap((code) => {
      const around = ADJACENT_POSTCODES.flatMap((step) => pointOfCode.get(code + step) ?? []);
      const middle = middleOf(around);
      if (!middle || around.filter((near) => distanceKm(near, middle) < CLUSTER_KM).length < 3) return [];
      if (distanceKm(middle, point) < CLUSTER_KM * 2) return [];
      postcodes.delete(code);
      return [{ ...town, point: middle, postcodes: new Set([code]) }];
    });
    return [town, ...namesakes];
  });
}
