import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceKm } from '../distance';
import type { Point, Precision } from '../model';
import { legsOf, optimised, totalOf } from './route';
import { shortestOrder } from './shortest-order';

/** Stops up one meridian, where a hundredth of a degree is 1.112 km. */
const at = (north: number, precision: Precision = 'exact') => ({ pin: { lat: 35 + north / 100, lng: 139, precision } });
const lengthOf = (points: Point[]) => points.slice(1).reduce((sum, to, i) => sum + distanceKm(points[i], to), 0);

it('measures on the mean Earth, the short way round', () => {
  expect(distanceKm({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBeCloseTo((Math.PI / 2) * 6371.0088, 6);
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.195, 3);
});

it('gives a stop with no pin no distance, and measures past it', () => {
  const stops = [at(0), { pin: null }, at(1), at(3)];
  expect(legsOf(stops).map((leg) => leg?.km.toFixed(1))).toEqual(['1.1', undefined, '2.2', undefined]);
  expect(totalOf(stops)).toEqual({ km: expect.closeTo(3.336, 3), rough: false });
});

it("calls a leg rough from a city's centre, or where two approximate pins coincide", () => {
  const stops = [at(0, 'city'), at(1, 'town'), at(1, 'town'), at(2), at(2)];
  expect(legsOf(stops).map((leg) => leg?.rough)).toEqual([true, true, false, false, undefined]);
  expect(totalOf(stops).rough).toBe(true);
});

it('optimises from the first stop, even where another start would be shorter', () => {
  const [a, b, c, d] = [at(1), at(5), at(0), at(4)];
  expect(optimised([a, b, c, d])).toEqual({ stops: [a, c, d, b], savedKm: expect.closeTo(7 * 1.112, 2) });
  expect(optimised([a, c, d, b])).toBeNull();
});

it('leaves alone the stops already visited and those with no pin', () => {
  const [a, b, lost, c, d] = [{ ...at(0), visited: true }, { ...at(9), visited: true }, { pin: null }, at(1), at(8)];
  expect(optimised([a, b, lost, c, d])?.stops).toEqual([a, b, lost, d, c]);
  expect(optimised([a, b])).toBeNull();
  expect(optimised([lost])).toBeNull();
});

const points = (maxLength: number) =>
  fc.array(
    fc.tuple(fc.nat(40), fc.nat(40)).map(([y, x]) => ({ lat: 35 + y / 400, lng: 139 + x / 400 })),
    { minLength: 1, maxLength, size: 'max' },
  );

const leastByTrial = (from: Point, rest: Point[]): number =>
  rest.length === 0
    ? 0
    : Math.min(
        ...rest.map(
          (to, i) =>
            distanceKm(from, to) +
            leastByTrial(
              to,
              rest.filter((_, j) => j !== i),
            ),
        ),
      );

it('finds the order that trying them all finds', async () =>
  await fc.assert(
    fc.property(points(8), (stops) => {
      expect(lengthOf(shortestOrder(stops).map((i) => stops[i]))).toBeCloseTo(
        leastByTrial(stops[0], stops.slice(1)),
        6,
      );
    }),
    { seed: 1, numRuns: 60 },
  ));

it('keeps every stop, the first one first, and never makes a route longer', async () =>
  await fc.assert(
    fc.property(points(30), (stops) => {
      const order = shortestOrder(stops);
      expect(order[0]).toBe(0);
      expect([...order].sort((a, b) => a - b)).toEqual([...stops.keys()]);
      expect(lengthOf(order.map((i) => stops[i]))).toBeLessThanOrEqual(lengthOf(stops) + 1e-9);
    }),
    { seed: 1, numRuns: 60 },
  ));
