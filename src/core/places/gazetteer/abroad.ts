/** Finds the most specific place outside Japan that agrees with the rest of an address. */
import { distanceKm } from '../../distance';
import { NEARBY_KM, readCities, type AddressAbroad, type CityReading } from './cities';
import { fillsClause, holdsOnly, postcodeIn } from './clauses';
import type { Mention } from './mentions';
import { pinAt } from './pins';
import { postalAreas, type GazetteerFile, type Place, type PostalArea } from './places';
import type { Answer } from './results';
import { clauseAround, overlap, textOf, type Word } from './words';

/** A region or country that reaches no further than this is no vaguer than a large city. */
const COMPACT_KM = 35;
/** A town of this size outweighs a postcode that lies elsewhere. */
const LARGE_TOWN = 20_000;
const WELL_KNOWN_REGION = 1_000_000;
/** Two readings closer in score than this are a toss-up. */
const CLEAR_LEAD = 0.2;

/** Whether a name within a longer phrase is a district's, and not a street's. */
function readsAsDistrict(words: Word[], mention: Mention): boolean {
  const { start, end, form } = mention;
  const name = textOf(words, start, end);
  if (words[start]?.script === 'japanese')
    return name.length > 1 && /[区県县鎮镇]/.test(textOf(words, end - 1, end + 1));
  if (/^[가-힣]/.test(name)) return true;
  const clause = clauseAround(words, mention);
  const numbered = words.slice(clause.start, clause.end).some(({ script }) => script === 'digits');
  return form === 'full' && name.length > 4 && clause.start > 0 && !numbered;
}

/** A smaller place that the address names within the city. */
function districtOf(city: CityReading, { words, mentions }: AddressAbroad): Place | undefined {
  const radiusKm = Math.min(NEARBY_KM, Math.max(10, Math.sqrt(city.place.fame) / 100));
  const inside = mentions.filter(
    (other) =>
      other.place.kind === 'city' &&
      !overlap(other, city) &&
      other.place.fame < city.place.fame &&
      distanceKm(other.place, city.place) < radiusKm,
  );
  const isPairedWithCity = (other: Mention): boolean =>
    holdsOnly(words, clauseAround(words, other), [other, city]) && words[other.end]?.script !== 'digits';
  const district =
    inside.find((other) => fillsClause(words, other)) ??
    inside.find(isPairedWithCity) ??
    inside.find((other) => readsAsDistrict(words, other));
  return district?.place;
}

/** The area of the address's postcode, if the city, the state or the country bears it out. */
async function postalAreaOf(
  file: GazetteerFile,
  { words, mentions, country }: AddressAbroad,
  cities: CityReading[],
): Promise<(PostalArea & { city?: CityReading }) | undefined> {
  const postcode = postcodeIn(words);
  if (!postcode) return undefined;
  const areas = await postalAreas(file, postcode);
  // A house number follows its street, where a postcode begins a line.
  const standsAlone = words.some(({ text, gap }) => text === postcode && gap === 'comma');
  return areas
    .filter(({ place }) => !country || place.within.includes(country.place.id))
    .map((area) => ({
      ...area,
      city: cities.find(({ place }) => distanceKm(place, area.point) < NEARBY_KM * 1.5),
    }))
    .find(
      ({ place, city }) =>
        city ??
        (mentions.some((state) => state.place.id === place.id && words[state.end]?.text === postcode) ||
          (country && standsAlone && !cities.some(({ alone, place }) => alone && place.fame > LARGE_TOWN))),
    );
}

/** A region or country, if it is all that the text names, or is compact. */
function wideArea({ words, mentions, country }: AddressAbroad): Place | undefined {
  const [region] = mentions
    .filter(({ place, form }) => place.kind === 'region' && form !== 'short')
    .filter((mention) => {
      const names = country ? [mention, country] : [mention];
      if (country && mention.place.reachKm <= COMPACT_KM) return holdsOnly(words, clauseAround(words, mention), names);
      const isAll = holdsOnly(words, { start: 0, end: words.length }, names);
      return isAll && (country !== null || mention.place.fame > WELL_KNOWN_REGION || mention.place.ja !== '');
    })
    .sort((a, b) => b.place.fame - a.place.fame);
  return region?.place ?? (country && country.place.reachKm <= COMPACT_KM ? country.place : undefined);
}

export async function locateAbroad(file: GazetteerFile, address: AddressAbroad): Promise<Answer | null> {
  const cities = readCities(address);
  const postal = await postalAreaOf(file, address, cities);
  // A postcode shared by several villages says less than the village's name.
  if (postal && (postal.precision === 'town' || !postal.city)) {
    const place = postal.city?.place ?? postal.place;
    return { place, pin: { ...postal.point, precision: postal.precision }, pieces: 2 };
  }

  const best = postal?.city ?? cities[0];
  const area = wideArea(address);
  const pieces = 1 + (address.country ? 1 : 0) + (best?.support ?? 0);
  // "California" is the state, whatever village shares its name.
  const meansArea =
    area?.kind === 'region' &&
    area.reachKm > COMPACT_KM &&
    best?.place.within[0] !== area.id &&
    area.fame > (best?.place.fame ?? 0) * 2;
  if (!best || meansArea) return area ? { place: area, pin: pinAt(area), pieces } : null;
  const isRival = ({ score, place }: CityReading): boolean =>
    best.score - score < CLEAR_LEAD && distanceKm(place, best.place) > NEARBY_KM;
  if (!postal && cities.some(isRival)) return null;
  const place = districtOf(best, address) ?? best.place;
  return { place, pin: pinAt(place), pieces };
}
