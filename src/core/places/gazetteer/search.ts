import { toRomaji } from 'wanakana';
import { LIMITS, type Point } from '../../model';
import { locate } from './geocode';
import { describe } from './naming';
import { pinAt } from './pins';
import {
  isAbroad,
  kmBetween,
  namedPlaceOf,
  PLACE_COLUMNS,
  PLACE_JOINS,
  type GazetteerFile,
  type NamedPlace,
} from './places';
import type { Found, GeocodedPlace, Language } from './results';
import { toUnits } from './schema';
import { romajiKey } from './spelling';
import { nameKey } from './words';

const MOST_RESULTS = 8;
const CANDIDATES = 30;
/** How many names that begin alike are searched for the nearest. */
const NEARBY_SCAN = 1500;
const STATION_ENDING = /(?:駅|えき|\s+(?:sta(?:t(?:i(?:on?)?)?)?|eki))\s*$/i;

/** The keys that the typed text may begin: as written, and as romaji, under which kana are found too. */
function prefixesOf(typed: string): { written: string; romaji: string | null } {
  const written = nameKey(typed).replace(/(?<=[\u4e00-\u9fff])[けがのつ]$/, '');
  const sounds = /^[ぁ-ゖー]+$/.test(written) ? toRomaji(typed.normalize('NFKC')) : written;
  return { written, romaji: /^[a-z]/i.test(sounds) ? romajiKey(nameKey(sounds)) : null };
}

/** The best known, the exact and the nearest of the places with a name that begins so. */
async function beginningWith(file: GazetteerFile, prefix: string, near?: Point): Promise<NamedPlace[]> {
  const range = 'SELECT key, place, form FROM names WHERE key >= ? AND key < ?';
  const bounds = [prefix, `${prefix}\uffff`];
  const point = near ? [near.lat, near.lng].map(toUnits) : [0, 0];
  const rows = await file.execute(
    `SELECT n.key, n.form, ${PLACE_COLUMNS} FROM (
       SELECT * FROM (${range} ORDER BY place LIMIT ${CANDIDATES})
       UNION SELECT * FROM (SELECT key, place, form FROM names WHERE key = ? LIMIT ${CANDIDATES})
       UNION SELECT * FROM (
         SELECT key, place, form FROM (${range} LIMIT ?)
         CROSS JOIN places p ON p.id = place LEFT JOIN places a ON a.id = p.parent
         ORDER BY abs(coalesce(p.lat, a.lat, 0) - ?) + abs(coalesce(p.lng, a.lng, 0) - ?) LIMIT ${CANDIDATES})
     ) n ${PLACE_JOINS}`,
    [...bounds, prefix, ...bounds, near ? NEARBY_SCAN : 0, ...point],
  );
  return rows.map(namedPlaceOf);
}

function relevance({ key, form, place }: NamedPlace, prefixes: string[], near?: Point): number {
  const fame = Math.log10(place.fame + 1000) - (place.kind === 'town' ? 1.5 : 0);
  const nearness = near ? 3 - Math.min(3, Math.log10(1 + kmBetween(near, place))) : 0;
  return fame + nearness + (prefixes.includes(key) ? 2 : 0) - (form === 'other' && /^[a-z]/.test(key) ? 2.5 : 0);
}

export async function search(
  file: GazetteerFile,
  typed: string,
  language: Language,
  near?: Point,
): Promise<GeocodedPlace[]> {
  const text = typed.slice(0, LIMITS.address);
  const wantsStation = STATION_ENDING.test(text);
  const { written, romaji } = prefixesOf(text.replace(STATION_ENDING, ''));
  if (!written) return [];

  const prefixes = romaji && romaji !== written ? [written, romaji] : [written];
  const [address, asWritten = [], asRomaji = []] = await Promise.all([
    locate(file, text),
    ...prefixes.map((prefix) => beginningWith(file, prefix, near)),
  ] as const);
  const named = [...asWritten, ...asRomaji.filter(({ place }) => !isAbroad(place))]
    .filter(({ place }) => (wantsStation ? place.kind === 'station' : place.kind !== 'country' || place.located))
    .map((match) => ({ place: match.place, relevance: relevance(match, prefixes, near) }))
    .sort((a, b) => b.relevance - a.relevance)
    .map(({ place }): Found => ({ place, pin: pinAt(place) }));

  // A bare name is ranked with its namesakes; anything more is an address, and comes first.
  const isBareName = address && !address.chome && named.some(({ place }) => place.id === address.place.id);
  const found = address && !isBareName ? [address, ...named] : named;
  const described = await describe(file, found.slice(0, MOST_RESULTS * 4), language);
  return described
    .filter(({ name }, at) => described.findIndex((other) => other.name === name) === at)
    .slice(0, MOST_RESULTS);
}
