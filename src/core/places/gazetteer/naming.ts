import type { GazetteerFile } from './places';
import type { Found, GeocodedPlace, Language } from './results';
import { isAbroad } from './places';

export const nameColumn = (language: Language): string => (language === 'ja' ? 'coalesce(ja, en)' : 'en');

function fullName({ place, pin, chome }: Found, names: string[], language: Language): string {
  const [own = '', ...areas] = names;
  const isStation = place.kind === 'station' && pin.precision === 'station';
  if (language === 'en') {
    const first = isStation ? `${own} Station` : chome ? `${own} ${chome}-chome` : own;
    return [first, ...areas]
      .filter((name, at, all) => name !== all[at - 1] || (at === 1 && place.kind === 'town'))
      .join(', ');
  }
  if (isAbroad(place)) return [...new Set(names)].join('、');
  const address = areas.slice(0, -1).reverse().join('');
  if (place.kind === 'station' || place.kind === 'district') return `${own}${isStation ? '駅' : ''}（${address}）`;
  return `${address}${own}${chome ? `${chome}丁目` : ''}`;
}

/** Gives each place its name and those of the areas that it lies in, in one query. */
export async function describe(file: GazetteerFile, found: Found[], language: Language): Promise<GeocodedPlace[]> {
  const chains = found.map(({ place }) => [place.id, ...place.within]);
  const rows = await file.execute(
    `SELECT id, ${nameColumn(language)} AS name FROM places WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(chains.flat())],
  );
  const names = new Map(rows.map(({ id, name }) => [id, String(name)]));
  return found.map((one, at) => ({
    ...one.pin,
    name: fullName(one, chains[at]?.map((id) => names.get(id) ?? '') ?? [], language),
  }));
}
