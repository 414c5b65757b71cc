import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cameraFor, unwrapped, viewOf } from './camera';

const size = { width: 390, height: 700 };
const degrees = (limit: number) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);

test('every fitted point is in view', async () => {
  const points = fc.array(fc.record({ lat: degrees(80), lng: degrees(179) }), { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(points, async (fitted) => {
    const { south, west, north, east } = viewOf(cameraFor(fitted, { size }, -2)!, size).bounds;
    for (const { lat, lng } of fitted) {
      expect(lat > south && lat < north).toBe(true);
      expect(west < east ? lng > west && lng < east : lng > west || lng < east).toBe(true);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test('Tokyo and Honolulu are fitted across the Pacific', () => {
  const camera = cameraFor(
    [
      { lat: 35.7, lng: 139.7 },
      { lat: 21.3, lng: -157.9 },
    ],
    { size },
    -2,
  )!;
  expect(camera.centre.lng).toBeCloseTo(170.9);
});

test('a map that cannot go out far enough shows the first point, not the emptiness between', () => {
  const paris = { lat: 48.9, lng: 2.3 };
  expect(cameraFor([paris, { lat: 35.7, lng: 139.7 }], { size }, 2)).toEqual({ centre: paris, zoom: 2 });
});

test('a line crosses the antimeridian the short way', () => {
  expect(
    unwrapped([
      [179, 0],
      [-179, 1],
      [178, 2],
    ]),
  ).toEqual([
    [179, 0],
    [181, 1],
    [178, 2],
  ]);
});
