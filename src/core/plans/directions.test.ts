import { expect, it } from 'vitest';
import { directionsThrough, type Travel } from './directions';
import type { Place } from './place';

const exact = (n: number): Place => ({
  title: `Stop ${n}`,
  shopName: null,
  address: 'Somewhere',
  pin: { lat: n, lng: 139.5, precision: 'exact' },
});
const vague = (shopName: string | null, address: string | null): Place => ({
  title: 'A caption, not a name',
  shopName,
  address,
  pin: { lat: 35.5, lng: -1e-9, precision: 'town' },
});
const many = (count: number) => Array.from({ length: count }, (_, i) => exact(i + 1));
const go = (places: Place[], travel: Partial<Travel> = {}) =>
  directionsThrough(places, { target: 'google', mode: 'driving', online: true, ...travel })!;

function stopsIn(url: string) {
  const query = new URL(url).searchParams;
  const last = query.get('destination') ?? query.get('daddr');
  return [...(query.get('waypoints')?.split('|') ?? query.getAll('waypoint')), last];
}

it.each([
  ['google', 'walking', 9],
  ['google', 'cycling', 9],
  ['google', 'transit', 1],
  ['googleMobileSite', 'driving', 4],
  ['apple', 'driving', 14],
  ['apple', 'walking', 1],
  ['apple', 'transit', 1],
  ['appleLegacy', 'driving', 1],
] as const)('%s, %s, takes %i stops, and past that goes to the next', (target, mode, most) => {
  const atLimit = go(many(most), { target, mode });
  expect(stopsIn(atLimit.url)).toEqual(many(most).map(({ pin }) => `${pin!.lat},139.5`));
  expect(atLimit.limit).toBeNull();

  const past = go(many(most + 1), { target, mode });
  expect(stopsIn(past.url)).toEqual(['1,139.5']);
  expect(past.limit).toEqual({ kind: 'stops', most });
});

it("writes each provider's own form", () => {
  expect(go(many(3), { mode: 'cycling' }).url).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=3%2C139.5&waypoints=1%2C139.5%7C2%2C139.5&travelmode=bicycling',
  );
  expect(go(many(2), { target: 'apple' }).url).toBe(
    'https://maps.apple.com/directions?waypoint=1%2C139.5&destination=2%2C139.5&mode=driving',
  );
  expect(go(many(1), { target: 'appleLegacy', mode: 'transit' }).url).toBe(
    'https://maps.apple.com/?daddr=1%2C139.5&dirflg=r',
  );
});

it.each(['google', 'apple'] as const)('keeps a name with & or | or Japanese as one stop for %s', (target) => {
  const places = [
    vague('Tea & Cake | Annex', '1 High St #2'),
    vague('喫茶ほし\ud83d', '渋谷区神宮前2-3'),
    vague('A+B', 'x&mode=y'),
  ];
  expect(stopsIn(go(places, { target }).url)).toEqual([
    'Tea & Cake Annex, 1 High St #2',
    '喫茶ほし , 渋谷区神宮前2-3',
    'A+B, x&mode=y',
  ]);
});

it('sends the point of an approximate place when offline or with no address, and never a caption', () => {
  expect(stopsIn(go([vague('Hoshi', 'Shibuya')], { online: false }).url)).toEqual(['35.5,0']);
  expect(stopsIn(go([vague('Hoshi', null), vague(null, 'Shibuya')]).url)).toEqual(['35.5,0', 'Shibuya']);
});

it('goes to the next stop when the link would be too long, and one stop always fits', () => {
  const wordy = vague('店'.repeat(200), '町'.repeat(300));
  const { url, limit } = go([wordy, wordy]);
  expect(limit).toEqual({ kind: 'length' });
  expect(stopsIn(url)).toHaveLength(1);
  expect(url.length).toBeLessThanOrEqual(2048);
});

it('finds a stop with no pin by its address, and passes one with neither', () => {
  const lost = { ...vague('Hoshi', null), pin: null };
  expect(stopsIn(go([lost, { ...lost, address: 'Shibuya' }, exact(1)]).url)).toEqual(['Hoshi, Shibuya', '1,139.5']);
  expect(go([lost])).toBeNull();
});
