import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractLinks } from '../extract';
import { linkIdentity } from '../identity';
import { readMapLink } from './read';
import { mapLinkTo } from './write';

test('an exact pin links to its point', () => {
  expect(mapLinkTo({ pin: { lat: 30, lng: -0.5, precision: 'exact' } })).toBe(
    'https://www.google.com/maps/search/?api=1&query=30%2C-0.5',
  );
});

test('an approximate pin gives way to the name and address', () => {
  const place = { name: 'Tea & Co #2', address: '京都府宇治市宇治1-2' };
  expect(readMapLink(mapLinkTo({ ...place, pin: { lat: 1, lng: 2, precision: 'town' } }))).toEqual(place);
});

test('two shops on one point are different links', () => {
  const pin = { lat: 1, lng: 2, precision: 'exact' } as const;
  expect(linkIdentity(mapLinkTo({ name: 'Tea', pin }))).not.toBe(linkIdentity(mapLinkTo({ name: 'Soba', pin })));
});

test('any named point reads back, also out of a message', async () => {
  const degrees = (max: number) =>
    fc
      .integer({ min: -max * 1e7, max: max * 1e7 })
      .filter(Boolean)
      .map((n) => n / 1e7);
  const name = fc.string({ unit: fc.constantFrom(...'a茶&#%+(),@.*🍵'), minLength: 1 });
  await fc.assert(
    fc.property(degrees(90), degrees(180), name, (lat, lng, name) => {
      const place = { name, pin: { lat, lng, precision: 'exact' as const } };
      expect(extractLinks(`See ${mapLinkTo(place)}.`).map(readMapLink)).toEqual([place]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
