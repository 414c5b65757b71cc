import * as fc from 'fast-check';
import { Settings } from 'luxon';
import { expect, it, onTestFinished } from 'vitest';
import { formatDate } from '../../i18n/dates';
import { addMonths, weeksOf } from './months';

it('steps over the end of a year', () => {
  expect([addMonths('2027-01', -1), addMonths('2027-01', 144)]).toEqual(['2026-12', '2039-01']);
});

it('lays out each day once, under its weekday, in any zone', () => {
  onTestFinished(() => void (Settings.defaultZone = 'system'));
  const zones = fc.constantFrom('Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'America/Santiago');
  return fc.assert(
    fc.property(fc.nat(600), fc.nat(6), zones, (months, firstDay, zone) => {
      Settings.defaultZone = zone;
      const month = addMonths('1990-01', months);
      const weeks = weeksOf(month, firstDay);
      const days = weeks.flat().filter((day) => day.startsWith(month));
      const length = new Date(Date.UTC(1990, months + 1, 0)).getUTCDate();
      expect(days.map((day) => Number(day.slice(8)))).toEqual(Array.from({ length }, (_, i) => i + 1));
      expect(weeks.map(([day]) => new Date(day).getUTCDay())).toEqual(weeks.map(() => firstDay));
      expect(formatDate('en', days[11])).toMatch(/ 12, /);
    }),
    { seed: 1 },
  );
});
