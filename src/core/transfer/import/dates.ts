import type { Day, Instant } from '../../model';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?=T|$)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th)?[-. ]+([a-z]{3,9})[-., ]+(\d{4}|\d\d)(?!\d)/i;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/i;
const TIME = /(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))? ?([ap]m)? ?(?:(Z|UTC|GMT)|$|(?=[+-]))(?:([+-])(\d\d):?(\d\d)?)?/i;
const LONGEST = 64;
/** Spreadsheets count days from 30 December 1899. These bounds are 1954 and 2119. */
const SERIAL = { first: 20_000, last: 80_000 };

type Parts = [year: number, month: number, day: number];

const monthOf = (name = ''): number => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const yearOf = (digits = ''): number => Number(digits) + (digits.length > 2 ? 0 : Number(digits) < 70 ? 2000 : 1900);

/** The order that a date such as 13/01/2024 proves, `'either'` for 01/02/2024, and null if the order is no matter. */
export function orderOf(text: string): DateOrder | 'either' | null {
  const [, first, separator, second] = YEAR_LAST.exec(text) ?? [];
  if (!separator || Number(first) === Number(second)) return null;
  if (Number(second) > 12) return 'month-first';
  return Number(first) > 12 || separator === '.' ? 'day-first' : 'either';
}

function partsOf(text: string, columnOrder?: DateOrder): Parts | null {
  let found = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (found) return [Number(found[1]), Number(found[2]), Number(found[3])];
  if ((found = DAY_THEN_NAME.exec(text))) return [yearOf(found[3]), monthOf(found[2]), Number(found[1])];
  if ((found = NAME_THEN_DAY.exec(text))) return [yearOf(found[3]), monthOf(found[1]), Number(found[2])];
  if (!(found = YEAR_LAST.exec(text))) return null;
  const proven = orderOf(text);
  const order = proven === 'either' ? columnOrder : proven;
  if (order === undefined) return null;
  const [first, second] = [Number(found[1]), Number(found[3])];
  return order === 'day-first' ? [yearOf(found[4]), second, first] : [yearOf(found[4]), first, second];
}

function calendarDate(text: string, order?: DateOrder): Date | null {
  const serial = Number(text);
  if (serial >= SERIAL.first && serial <= SERIAL.last) return new Date(Date.UTC(1899, 11, 30 + Math.floor(serial)));
  const parts = partsOf(text, order);
  if (!parts) return null;
  const date = new Date(Date.UTC(parts[0], parts[1] - 1, parts[2]));
  return date.getUTCFullYear() === parts[0] && date.getUTCMonth() === parts[1] - 1 ? date : null;
}

const plain = (text: string): string => (text.length > LONGEST ? '' : text.normalize('NFKC').trim());

export const readDay = (text: string, order?: DateOrder): Day | undefined =>
  calendarDate(plain(text), order)?.toISOString().slice(0, 10);

/** Seconds, milliseconds or microseconds since 1970, told apart by their size. */
function fromEpoch(count: number): Instant | undefined {
  if (count >= 1e8 && count < 1e10) return Math.round(count * 1000);
  if (count >= 1e11 && count < 1e13) return Math.round(count);
  return count >= 1e14 && count < 1e16 ? Math.round(count / 1000) : undefined;
}

/** A date with no zone is in the device's. */
export function readInstant(written: string, order?: DateOrder): Instant | undefined {
  const text = plain(written);
  const epoch = fromEpoch(Number(text));
  if (epoch !== undefined) return epoch;
  const date = calendarDate(text, order);
  if (!date) return undefined;
  const [, hours = 0, minutes = 0, seconds = 0, half, utc, sign, zoneHours = 0, zoneMinutes = 0] =
    TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const ms = Math.round((Number(minutes) * 60 + Number(seconds)) * 1000);
  if (!utc && !sign) return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour).getTime() + ms;
  const offset = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return date.getTime() + (hour * 60 - offset) * 60_000 + ms;
}
