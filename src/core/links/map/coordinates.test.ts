import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinates, pointOf } from './coordinates';

const near = (lat: number, lng: number) => ({ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });

test.each([
  '34.51,135.76',
  ' (34.51, 135.76) ',
  '[34.51 135.76]',
  '34.51\t135.76\n',
  '３４．５１，１３５．７６',
  '34.51、135.76',
  '34,51; 135,76',
  '+34.51/+135.76',
  '34.51° N, 135.76° E',
  '135.76E 34.51N',
  'N34.51 E135.76',
  'lat: 34.51, lng: 135.76',
  '{"longitude": 135.76, "latitude": 34.51}',
  '緯度：34.51 経度：135.76',
  `34°30'36"N 135°45'36"E`,
  '34º 30′ 36″ N, 135º 45′ 36″ E',
  "N 34° 30.6' E 135° 45.6'",
  'N34 30.6 E135 45.6',
  '34 30 36 N 135 45 36 E',
  '北緯34度30分36秒 東経135度45分36秒',
  '北緯34.51度東経135.76度',
  '8q6qgq66+22',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual(near(34.51, 135.76));
});

test.each(['−0.5, −70.25', `0°30'S 70°15'W`, `-0°30' -70°15'`, '南緯0.5 西経70.25'])(
  'reads %j as south and west',
  (text) => {
    expect(parseCoordinates(text)).toEqual(near(-0.5, -70.25));
  },
);

test.each([
  '',
  '34.51',
  '135.76, 34.51',
  '0,0',
  '1,000',
  '3/14',
  '2-3-1',
  '34N 35S',
  `34°61'N 135°E`,
  'GQ66+22',
  'Pier 39, 94',
])('refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a point is finite, in range and not 0,0', () => {
  expect([pointOf(0, 9), pointOf(-90, 180)]).toEqual([
    { lat: 0, lng: 9 },
    { lat: -90, lng: 180 },
  ]);
  expect([pointOf(0, 0), pointOf(NaN, 1), pointOf(1, Infinity), pointOf(91, 1)]).toEqual([null, null, null, null]);
});

test('any position reads back from degrees, minutes and seconds', async () => {
  const spell = (seconds: number, letters: string) => {
    const size = Math.abs(seconds);
    return `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}"${letters[Number(seconds < 0)]}`;
  };
  const seconds = (degrees: number) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 }).filter(Boolean);
  await fc.assert(
    fc.property(seconds(90), seconds(180), (lat, lng) => {
      expect(parseCoordinates(`${spell(lat, 'NS')} ${spell(lng, 'EW')}`)).toEqual(near(lat / 3600, lng / 3600));
    }),
    { seed: 1 },
  );
});
