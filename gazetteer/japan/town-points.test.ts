import { expect, test } from 'vitest';
import { newEntry } from '../entry';
import { pullTowardsPeople, separateNamesakes } from './town-points';

const town = (lat, ...postcodes) =>
  newEntry({ kind: 'town', en: '', point: { lat, lng: 135 }, postcodes: new Set(postcodes) });

test('a namesake goes among the towns whose postcodes surround its own', () => {
  const north = [6040001, 6040002, 6040004].map((code) => town(35.02, code));
  const south = [6040101, 6040102, 6040104].map((code) => town(35, code));
  const [original, namesake] = separateNamesakes([town(35, 6040003, 6040103), ...north, ...south]);
  expect([original.point.lat, ...original.postcodes]).toEqual([35, 6040103]);
  expect([namesake.point.lat, ...namesake.postcodes]).toEqual([35.02, 6040003]);
});

test('a wide town moves towards its station, and one among close neighbours stays', () => {
  const [wide, ...crowded] = [34, 35, 35.001, 35.002, 35.003].map((lat) => town(lat));
  pullTowardsPeople([wide, ...crowded], [town(34.02), town(35.005)]);
  expect(wide.point.lat).toBeCloseTo(34.008, 4);
  expect(crowded[0].point.lat).toBe(35);
});
