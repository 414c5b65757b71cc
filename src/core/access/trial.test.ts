import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../days';
import { trialAt } from './trial';

const START = Date.parse('2027-03-01T09:00:00+09:00');

it.each([
  ['the first moment', '2027-03-01T09:00:00.000', true, 30],
  ['just under a day later', '2027-03-02T08:59:59.999', true, 30],
  ['a day later', '2027-03-02T09:00:00.000', true, 29],
  ['the eve of the last day', '2027-03-30T23:59:59.999', true, 1],
  ['the last day', '2027-03-31T00:00:00.000', true, 0],
  ['the last moment', '2027-03-31T08:59:59.999', true, 0],
  ['the moment of expiry', '2027-03-31T09:00:00.000', false, 0],
  ['a clock set back', '2026-01-01T00:00:00.000', true, 30],
])('counts %s', (_, time, active, daysLeft) => {
  expect(trialAt(Date.parse(`${time}+09:00`), 'Asia/Tokyo', START)).toMatchObject({ active, daysLeft });
});

it('never counts up as time passes, in any zone', async () => {
  const zones = fc.constantFrom('Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'Europe/London');
  const offset = fc.integer({ min: -DAY_MS, max: 32 * DAY_MS });
  await fc.assert(
    fc.property(
      zones,
      offset,
      fc.nat(2 * DAY_MS),
      (zone, at, later) =>
        trialAt(START + at + later, zone, START).daysLeft <= trialAt(START + at, zone, START).daysLeft,
    ),
    { seed: 1, numRuns: 500 },
  );
});
