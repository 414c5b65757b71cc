import { expect, it } from 'vitest';
import { distanceKm } from '../../distance';
import { startDevice } from '../../testing/device';
import { addPlace } from './testing/trip';

it('ranks other pins by the nearest stop, across the antimeridian too, and filters them', async () => {
  const device = await startDevice();
  const stops = [await addPlace(device, 35), await addPlace(device, -17, 179.99)];
  await addPlace(device, 36, 139, { title: 'Far tea' });
  await addPlace(device, -17, -179.99, { title: 'Island tea' });
  await addPlace(device, 35.01, 139, { title: 'Noodles' });
  const unpinned = await device.add({ title: 'Tea with no pin' });

  const near = async (search: string, ids = stops) =>
    (await device.api.listCardsNearStops({ search }, ids)).map(
      (card) => `${card.title} ${card.distance.km.toFixed(1)}`,
    );
  expect(await near('')).toEqual(['Noodles 1.1', 'Island tea 2.1', 'Far tea 111.2']);
  expect(await near('tea')).toEqual(['Island tea 2.1', 'Far tea 111.2']);
  expect(await near('', [unpinned])).toEqual([]);
});

it.each([0.001, 0.0026])('finds the same 50 in a crowd %f degrees apart as measuring every pin does', async (gap) => {
  const device = await startDevice();
  const centre = { lat: 35, lng: 139 };
  const stop = await addPlace(device, centre.lat, centre.lng);
  const pins = Array.from({ length: 100 }, (_, i) => ({
    lat: 35 + (Math.floor(i / 10) - 4.3) * gap,
    lng: 139 + ((i % 10) - 4.6) * gap,
  }));
  for (const { lat, lng } of pins) await addPlace(device, lat, lng);
  const expected = pins.map((pin) => distanceKm(centre, pin)).sort((a, b) => a - b);
  const found = await device.api.listCardsNearStops({}, [stop]);
  expect(found.map(({ distance }) => distance.km)).toEqual(expected.slice(0, 50));
});
