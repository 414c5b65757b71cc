/** Japan Post's towns, joined to Geolonia's coordinates where there are any. */
import type { Point } from '../../src/core/model';
import { packParts, UNITS_PER_DEGREE, type TownPart } from '../../src/core/places/gazetteer/schema';
import { nameKey } from '../../src/core/places/gazetteer/words';
import { addKeys, newEntry, type Entry } from '../entry';
import { middleOf } from '../geometry';
import type { PostalArea } from './areas';
import type { GeoloniaArea } from './geolonia';
import type { Name } from './postal';
import type { Reader } from './readings';
import { kanaKey, signName } from './romaji';

export type Town = Entry & { kana: string };

interface Surveyed {
  name: string;
  key: string;
  /** Its chome's number, its hamlet's key, or '' for the town itself. */
  part: string;
  point: Point;
}

const CHOME = /(?<=.)[一二三四五六七八九十]+丁目?$/;
/** A hamlet nearer than this to its town's point would add nothing but size. */
const DISTINCT_HAMLET_DEGREES = 0.003;

function survey(areas: GeoloniaArea[]): Map<string, Surveyed[]> {
  const rows = areas.flatMap(({ towns }) =>
    towns.flatMap(({ town, koaza, lat, lng }): Surveyed[] => {
      const chome = CHOME.exec(town)?.[0].replace(/丁$/, '丁目');
      const name = town.replace(CHOME, '').replace(/^大?字/, '');
      if (lat === null || lng === null || name.startsWith('（') || (chome && koaza)) return [];
      const part = chome ? String(parseInt(nameKey(chome))) : nameKey(koaza);
      return [{ name, key: nameKey(name), part, point: { lat, lng } }];
    }),
  );
  return Map.groupBy(rows, ({ key }) => key);
}

function locate(town: Entry, rows: Surveyed[]): void {
  const whole = rows.find(({ part }) => part === '');
  const blocks = rows.filter(({ part }) => Number(part) > 0);
  const point = whole?.point ?? middleOf((blocks.length > 0 ? blocks : rows).map((row) => row.point));
  if (!point) return;
  const apart = (row: Surveyed): boolean =>
    Math.hypot(row.point.lat - point.lat, row.point.lng - point.lng) > DISTINCT_HAMLET_DEGREES;
  const offset = (row: Surveyed, axis: keyof Point): number =>
    Math.round(row.point[axis] * UNITS_PER_DEGREE) - Math.round(point[axis] * UNITS_PER_DEGREE);
  const parts = [...blocks, ...rows.filter((row) => /^\D/.test(row.part) && apart(row))];
  town.point = point;
  town.detail =
    packParts(parts.map((row): TownPart => [row.part, offset(row, 'lat'), offset(row, 'lng')])) || undefined;
}

function townNamed(parent: Entry, { kanji, kana }: Name): Town {
  const town = { ...newEntry({ kind: 'town', parent, ja: kanji, en: signName(kana), postcodes: new Set() }), kana };
  addKeys(town, 'full', [nameKey(kanji), kanaKey(kana)]);
  return town;
}

/** The two lists may differ in a final 町, or in how finely they divide a town. */
function surveyedAs(key: string, surveyed: Map<string, Surveyed[]>): Surveyed[] {
  const same = surveyed.get(key) ?? surveyed.get(`${key}町`) ?? surveyed.get(key.replace(/町$/, ''));
  if (same) return same;
  const keys = [...surveyed.keys()];
  const finer = keys.filter((other) => key.length > 1 && other.startsWith(key));
  const coarser = keys.filter((other) => other.length > 1 && key.startsWith(other)).sort((a, b) => b.length - a.length);
  const hamlet = (surveyed.get(coarser[0] ?? '') ?? []).filter((row) => row.key + row.part === key);
  const rows =
    hamlet.length > 0
      ? hamlet
      : [...finer, ...(finer.length > 0 ? [] : coarser.slice(0, 1))].flatMap((other) => surveyed.get(other) ?? []);
  const point = middleOf(rows.map((row) => row.point));
  return point ? [{ name: key, key, part: '', point }] : [];
}

function townsOf({ entry, rows }: PostalArea, own: GeoloniaArea[], formerWards: GeoloniaArea[], read: Reader): Town[] {
  const towns = new Map<string, Town>();
  const keyed = rows.map((row) => ({ ...row, key: nameKey(row.town.kanji) }));
  for (const { key, town, isBuilding } of keyed) {
    if (key && !isBuilding && !towns.has(key)) towns.set(key, townNamed(entry, town));
  }
  for (const { key, postcode } of keyed) {
    let start = key;
    while (start && !towns.has(start)) start = start.slice(0, -1);
    ((towns.get(start) ?? entry).postcodes ??= new Set()).add(postcode);
  }

  const surveyed = survey([...own, ...formerWards]);
  for (const [key, town] of towns) locate(town, surveyedAs(key, surveyed));
  for (const [key, found] of formerWards.length > 0 ? [] : surveyed) {
    const kanji = found[0]?.name ?? key;
    if (!key || towns.has(key)) continue;
    const town = townNamed(entry, {
      kanji,
      kana: read(kanji)
        .map(({ kana }) => kana)
        .join(''),
    });
    locate(town, found);
    towns.set(key, town);
  }
  return [...towns.values()];
}

/** In the order of their areas. */
export function readTowns(areas: PostalArea[], geolonia: GeoloniaArea[], read: Reader): Town[] {
  const keyOf = ({ prefecture, name }: { prefecture: string; name: string }): string =>
    nameKey(prefecture + name.replace(/^(?:三宅|八丈)島/, ''));
  const surveyed = Map.groupBy(geolonia, keyOf);
  const current = new Set(areas.map(keyOf));
  const abolished = geolonia.filter((area) => !current.has(keyOf(area)));

  return areas.flatMap((area) => {
    const own = surveyed.get(keyOf(area)) ?? [];
    const city = own.length === 0 && area.entry.kind === 'ward' ? area.entry.parent?.ja : undefined;
    return townsOf(area, own, city ? abolished.filter(({ name }) => name.startsWith(city)) : [], read);
  });
}
