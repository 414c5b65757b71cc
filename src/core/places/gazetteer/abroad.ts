/** Finds the city outside Japan that agrees with the rest of an address, and the part of it where one is named. */
import type { Mention } from './mentions';
import { pinAt } from './pins';
import { kmBetween, zipArea, type GazetteerFile, type Place } from './places';
import type { Answer } from './results';
import { clauseAround, isBreak, overlap, textOf, type Span, type Word } from './words';

interface Reading extends Mention {
  /** Whether the name has a clause to itself, but for postcodes and the regions that it lies in. */
  alone: boolean;
  support: number;
  score: number;
}

/** Words that say what kind of place a name is. */
const KIND_OF_PLACE =
  /^(?:city|of|town|village|township|district|county|province|municipality|greater|central|centro|centre|center|downtown|cedex|sar|mainland|dc|si|shi|gu|kota|市|区|県|州)$/;
const NEARBY_KM = 30;
const BIG_CITY = 100_000;
/** Countries and regions that reach no further than this are as good as a city. */
const SMALL_AREA_KM = 30;

const contains = (span: Span, at: number): boolean => span.start <= at && at < span.end;

function isPostcodePart(words: Word[], at: number): boolean {
  const [before, word, after] = [words[at - 1], words[at], words[at + 1]];
  if (word?.script === 'digits') return true;
  const touchesDigits =
    (before?.script === 'digits' && word?.gap !== 'comma') || (after?.script === 'digits' && after.gap !== 'comma');
  return touchesDigits && word?.script === 'letters' && word.text.length <= 2;
}

/** Whether every word of `part` is in one of the spans, part of a postcode, or a word such as "City". */
function accountedFor(words: Word[], part: Span, spans: Span[]): boolean {
  for (let at = part.start; at < part.end; at++) {
    if (spans.some((span) => contains(span, at)) || isPostcodePart(words, at)) continue;
    if (!KIND_OF_PLACE.test(words[at]?.text ?? '')) return false;
  }
  return true;
}

/** The country that the text ends with, or in Japanese and Korean order begins with. */
export function countryNamed(words: Word[], mentions: Mention[]): Mention | null {
  const countries = mentions.filter(({ place }) => place.kind === 'country');
  const longerName = (country: Mention): boolean =>
    mentions.some((other) => other.end === country.end && other.start < country.start && other.form === 'full');
  const isState = (country: Mention): boolean =>
    mentions.some(
      (state) =>
        state.place.kind === 'region' &&
        state.start === country.start &&
        state.end === country.end &&
        !state.place.within.includes(country.place.id) &&
        mentions.some(({ place, form }) => form === 'full' && place.within[0] === state.place.id),
    );
  const closing = countries.filter(
    (country) => isBreak(words, country.start) && accountedFor(words, { start: country.end, end: words.length }, []),
  );
  const opening = countries.filter(
    (country) =>
      country.start === 0 &&
      (isBreak(words, country.end)
        ? !/^[a-z]/.test(words[0]?.text ?? '') || words[country.end]?.gap === 'comma'
        : false),
  );
  const joined = countries.filter(
    (country) =>
      country.start === 0 &&
      words[0]?.script === 'japanese' &&
      mentions.some(
        ({ start, end, place }) => start === country.end && end > start + 1 && place.within.includes(country.place.id),
      ),
  );
  return [...closing, ...opening, ...joined].find((country) => !longerName(country) && !isState(country)) ?? null;
}

/** The numbers long enough to be postcodes. Spreadsheets drop their leading zeros. */
const postcodesIn = (words: Word[]): string[] =>
  words.filter(({ script, text }, at) => at > 0 && script === 'digits' && text.length >= 4).map(({ text }) => text);

function read(words: Word[], city: Mention, mentions: Mention[], country: Mention | null): Reading {
  const { place, start, end } = city;
  const others = mentions.filter((other) => !overlap(other, city) && other !== country);
  const regions = others.filter(
    (region) => region.place.id === place.within[0] && (region.form !== 'short' || region.start >= end),
  );
  const clause = clauseAround(words, city);
  const known = [city, ...regions, ...(country ? [country] : [])];
  const closes = accountedFor(words, { start: end, end: clause.end }, known);
  const opens = accountedFor(words, { start: clause.start, end: start }, known);
  const unspaced = !/^[a-z]/.test(words[start]?.text ?? '');
  const saysCity = unspaced && /[市시]$/.test(textOf(words, start, end + (words[end]?.text === '市' ? 1 : 0)));
  const afterPostcode = (words[start - 1]?.text.length ?? 0) >= 4 && words[start - 1]?.script === 'digits';
  const isStreet = words
    .slice(clause.start, clause.end)
    .some(({ script, text }) => script === 'digits' && text.length < 4);
  const alone =
    (closes && (opens || afterPostcode)) || (saysCity && (end - start > 1 || words[start]?.script === 'letters'));

  const zones = place.detail ? place.detail.split(' ') : [];
  const postcode = postcodesIn(words).at(-1)?.padStart(5, '0');
  const zone = postcode && zones.length > 0 ? (zones.some((prefix) => postcode.startsWith(prefix)) ? 1 : -1) : 0;
  const hasNeighbour = others.some(
    (other) =>
      other.place.kind === 'city' &&
      other.place.id !== place.id &&
      other.end - other.start === clauseAround(words, other).end - clauseAround(words, other).start &&
      kmBetween(other.place, place) < NEARBY_KM,
  );
  const support = (regions.length > 0 ? 1 : 0) + (hasNeighbour ? 1 : 0) + (zone > 0 ? 1 : 0);
  const score =
    (alone ? (isStreet && clause.start === 0 ? 3 : 6) : closes ? 1 : 0) +
    (regions.length > 0 ? 3 : 0) +
    (hasNeighbour ? 1.5 : 0) +
    zone * 2 +
    (city.form === 'full' ? 1 : 0) +
    Math.min(end - start, 3) / 4 +
    (unspaced ? 0 : end / words.length) +
    Math.log10(place.fame + 300);
  return { ...city, alone: alone || (closes && support > 0), support, score };
}

function isBelievable(words: Word[], reading: Reading, country: Mention | null): boolean {
  const { place, alone, support, start, end } = reading;
  const text = textOf(words, start, end);
  if (text.length < 2) return false;
  if (country) {
    const wordLong = isBreak(words, start) && isBreak(words, end);
    const beforeCountry =
      accountedFor(words, { start: end, end: country.start }, []) && words[country.start]?.gap !== 'comma';
    return (
      alone ||
      (place.fame >= BIG_CITY && (wordLong || end - start > 1)) ||
      (wordLong && beforeCountry && end <= country.start)
    );
  }
  const hasNumber = words.some(({ script }) => script === 'digits');
  if (!alone) {
    const last = accountedFor(words, { start: end, end: words.length }, []);
    const leadsKorean = start === 0 && /^[가-힣]/.test(text);
    return place.fame >= BIG_CITY * 3 && hasNumber && ((last && isBreak(words, start) && start > 2) || leadsKorean);
  }
  if (support > 0) return true;
  if (reading.form !== 'full' && /^[a-z]{1,4}$/.test(text)) return false;
  return place.fame >= BIG_CITY || (reading.form === 'full' && place.fame >= 10_000 && (hasNumber || text.length > 7));
}

/** A smaller place, named on its own, that lies within the city. */
function districtOf(best: Reading, readings: Reading[]): Reading | undefined {
  const radiusKm = Math.sqrt(best.place.fame) / 100;
  return readings
    .filter(
      (other) =>
        other.alone &&
        other.score - Math.log10(other.place.fame + 300) > 6 &&
        !overlap(other, best) &&
        other.place.fame < best.place.fame &&
        kmBetween(other.place, best.place) < Math.min(NEARBY_KM, radiusKm + 3),
    )
    .sort((a, b) => b.score - a.score)[0];
}

async function byZip(
  file: GazetteerFile,
  words: Word[],
  mentions: Mention[],
  country: Mention | null,
): Promise<Answer | null> {
  const zip = postcodesIn(words)
    .filter((code) => code.length === 5)
    .at(-1);
  const area = zip && (!country || country.place.detail === 'US') ? await zipArea(file, Number(zip)) : null;
  if (!area) return null;
  const [city] = mentions
    .filter(({ place }) => place.kind === 'city' && kmBetween(place, area.point) < NEARBY_KM * 1.5)
    .sort((a, b) => b.end - a.end || a.start - b.start);
  const saysState = mentions.some(({ place, end }) => place.id === area.state.id && words[end]?.text === zip);
  if (!city && !saysState && !(country && words.slice(1).some(({ text, gap }) => text === zip && gap === 'comma')))
    return null;
  return { place: city?.place ?? area.state, pin: { ...area.point, precision: 'town' }, pieces: 2 };
}

/** A region or country, if it is all that the text names, or is no larger than a city. */
function wideArea(words: Word[], mentions: Mention[], country: Mention | null): Place | undefined {
  const all = { start: 0, end: words.length };
  const [region] = mentions
    .filter((mention) => mention.place.kind === 'region' && mention.form !== 'short' && mention.place.located)
    .filter((mention) =>
      country && mention.place.reachKm <= SMALL_AREA_KM * 1.5
        ? accountedFor(words, clauseAround(words, mention), [mention, country])
        : accountedFor(words, all, country ? [mention, country] : [mention]) &&
          (country || mention.place.fame > 1_000_000),
    )
    .sort((a, b) => b.place.fame - a.place.fame);
  return (
    region?.place ?? (country?.place.located && country.place.reachKm <= SMALL_AREA_KM ? country.place : undefined)
  );
}

export async function locateAbroad(
  file: GazetteerFile,
  words: Word[],
  everywhere: Mention[],
  country: Mention | null,
): Promise<Answer | null> {
  const mentions = everywhere.filter(({ place }) => !country || place.within.includes(country.place.id));
  const zipped = await byZip(file, words, mentions, country);
  if (zipped) return zipped;

  const readings = mentions
    .filter(({ place }) => place.kind === 'city')
    .filter((city) => !country || !overlap(city, country) || country.place.reachKm <= SMALL_AREA_KM * 2)
    .map((city) => read(words, city, mentions, country))
    .filter((reading) => isBelievable(words, reading, country))
    .sort((a, b) => b.score - a.score);
  const [best] = readings;
  const area = wideArea(words, mentions, country);
  const countryPiece = country ? 1 : 0;
  if (
    !best ||
    (area?.kind === 'region' &&
      best.support === 0 &&
      area.fame > best.place.fame * 30 &&
      area.reachKm > SMALL_AREA_KM * 1.5)
  ) {
    return area ? { place: area, pin: pinAt(area), pieces: 1 + countryPiece } : null;
  }
  if (readings.some((other) => best.score - other.score < 0.2 && kmBetween(other.place, best.place) > NEARBY_KM)) {
    return null;
  }

  const pieces = 1 + best.support + countryPiece;
  const { place } = districtOf(best, readings) ?? best;
  return { place, pin: pinAt(place), pieces };
}
