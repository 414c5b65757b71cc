/** Finds the most specific place in Japan that agrees with the rest of an address. */
import { fillsClause } from './clauses';
import { chomeOf, houseNumberAt } from './house-numbers';
import { areaClues, isArea, landmarkClues, townClues, type Clue } from './japanese-clues';
import { findTowns, type Mention } from './mentions';
import { pinAt, withinTown } from './pins';
import { kmBetween, placesWithPostcode, type GazetteerFile, type IdRange, type Place } from './places';
import type { Answer, Found } from './results';
import { FIRST_TOWN } from './schema';
import { covers, overlap, textOf, type Word } from './words';

interface JapaneseAddress {
  written: string;
  words: Word[];
  mentions: Mention[];
  postcode: number | null;
  saysJapan: boolean;
}

/** One way to read the address: a place, the clue that names it, and the areas named that it lies in. */
interface Reading {
  place: Place;
  clue: Clue | null;
  areas: Clue[];
  hasPostcode: boolean;
  score: number;
}

const EVERY_TOWN: IdRange = [FIRST_TOWN, FIRST_TOWN * 10];
/** What may be left over in a text that is only the name of a place. */
const FILLER =
  /^(?:日本国?|周辺|付近|近く|界隈|えりあ|[ぁ-ゖー]{0,12}駅前?|[東西南北]口|丁目?|番地?|号|japan|jp|near|in|area|chome|jr)*$/;
/** Names that are everyday words too, and mean no one place when they stand alone. */
const COMMON_WORD =
  /^(?:[東西南北中上下港緑泉旭森]|中央|駅前|本町|新町|市役所前?|公園|chuo|kita|minami|higashi|nishi|naka)$/;
const SAME_PLACE_KM = 10;
/** A town's name in romaji of this length is no chance match. */
const DISTINCTIVE_LETTERS = 11;

/** How far a place agrees with an area, from 0 to 1. Stations are placed by distance, and may be just over a border. */
function agreement(place: Place, area: Place): number {
  if (place.within.includes(area.id)) return area.kind === 'prefecture' ? 0.95 : 1;
  if (place.kind !== 'station' && place.kind !== 'district') return 0;
  const share = kmBetween(place, area) / (area.reachKm + 3);
  return share < 1 ? 0.9 - share / 3 : 0;
}

function read(place: Place, clue: Clue | null, allAreas: Clue[], posted: Place[]): Reading {
  const areas: Clue[] = [];
  let score = clue?.weight ?? 0;
  const agreeing = allAreas
    .map((area) => ({ area, worth: area.weight * agreement(place, area.place) }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth);
  for (const { area, worth } of agreeing) {
    if (clue && overlap(clue, area)) continue;
    if (areas.some((used) => overlap(used, area) || used.place.kind === area.place.kind)) continue;
    areas.push(area);
    score += worth;
  }

  const exactly = posted.some(({ id }) => id === place.id);
  const nearly = posted.some(({ within }) => within.includes(place.id) || within[0] === place.within[0]);
  score += exactly ? 4.5 : nearly && place.kind !== 'prefecture' ? 1 : 0;
  // A town is a poor guess when its municipality goes unnamed, and a prefecture when its capital would do.
  const inNamedCity = exactly || areas.some((area) => area.place.kind !== 'prefecture');
  if (place.kind === 'town' && !inNamedCity) score -= 1.2;
  if (place.kind === 'prefecture') score -= 0.1;
  return { place, clue, areas, hasPostcode: exactly || nearly, score };
}

/** Whether the clues leave nothing unread but numbers, and what follows a town's house number. */
function explainsAll(words: Word[], { place, clue, areas }: Reading): boolean {
  const clues = clue ? [clue, ...areas] : areas;
  const number = clue && place.kind === 'town' ? houseNumberAt(words, clue) : null;
  const isBlockNumber = number !== null && (words[number + 1]?.gap === 'hyphen' || words[number + 1]?.text === '丁');
  const end = isBlockNumber && words[0]?.script === 'japanese' ? number : words.length;
  const unread = words.filter(
    (word, at) => at < end && word.script !== 'digits' && !clues.some((span) => covers(span, at)),
  );
  return FILLER.test(textOf(unread));
}

function isBelievable(reading: Reading, { words, saysJapan }: JapaneseAddress, surroundings: Clue[]): boolean {
  const { place, clue, areas, hasPostcode } = reading;
  const whole = explainsAll(words, reading);
  if (place.kind === 'prefecture')
    return whole || (clue?.formal === true && place.reachKm < 50) || (saysJapan && place.reachKm < 50);
  if (!clue) return saysJapan || whole || areas.length > 0;
  if (hasPostcode || areas.some(({ formal }) => formal) || (isArea(clue) && clue.formal)) return true;

  if (areas.length > 0) {
    return whole || saysJapan || clue.formal || areas.length > 1 || houseNumberAt(words, clue) !== null;
  }
  const contradicted = surroundings.some(
    (other) =>
      !overlap(other, clue) &&
      (isArea(other)
        ? other.formal || other.end === clue.start || fillsClause(words, other)
        : place.kind === 'town' && fillsClause(words, other) && kmBetween(other.place, place) > SAME_PLACE_KM),
  );
  const name = textOf(words, clue.start, clue.end);
  if (contradicted || COMMON_WORD.test(name)) return false;
  if (whole || clue.formal) return true;
  const distinctive = clue.form === 'full' && name.length >= DISTINCTIVE_LETTERS;
  return saysJapan && (isArea(clue) || distinctive || fillsClause(words, clue) || houseNumberAt(words, clue) !== null);
}

/** The best reading, unless another as good, of a place about as well known, lies far from it. */
function unrivalled(readings: Reading[], written: string): Reading | null {
  // 湯川 and 湯の川 share a key, and are two stations.
  const standing = ({ score, place }: Reading): number =>
    score +
    Math.log10(place.fame + 1000) / 2 +
    (place.kind === 'station' && written.includes(`${place.ja}駅`) ? 1.5 : 0);
  const [best, ...others] = readings.sort((a, b) => standing(b) - standing(a));
  if (!best) return null;
  const margin = best.place.kind === 'town' ? 0.2 : 0.05;
  const rivals = others.filter(
    (other) => standing(best) - standing(other) < margin && kmBetween(best.place, other.place) > SAME_PLACE_KM,
  );
  if (rivals.length === 0) return best;
  return others.find(({ place }) => [best, ...rivals].every((one) => one.place.within.includes(place.id))) ?? null;
}

function pinFor(words: Word[], { place, clue }: Reading): Found {
  if (place.kind === 'town' && clue) return withinTown(place, chomeOf(words, clue), textOf(words, clue.end));
  if (place.kind === 'station' && !clue?.formal) return { place, pin: { ...pinAt(place), precision: 'town' } };
  return { place, pin: pinAt(place) };
}

/** The towns worth searching: those of the areas named, with none listed twice. */
function townRanges(areas: Clue[], posted: Place[]): IdRange[] {
  const places = [...new Map(areas.map(({ place }) => [place.id, place])).values()];
  const formal = areas.filter((area) => area.formal).map(({ place }) => place);
  const narrowed = places.filter(
    (place) => place.kind !== 'prefecture' || !formal.some(({ within }) => within.includes(place.id)),
  );
  const outermost = narrowed.filter(({ within }) => !narrowed.some(({ id }) => within.includes(id)));
  const ranges = outermost.flatMap(({ towns }) => (towns ? [towns] : []));
  if (!areas.some((area) => area.formal) && posted.length === 0) return [EVERY_TOWN];
  return [...ranges, ...posted.map(({ id }): IdRange => [id, id])];
}

export async function locateInJapan(file: GazetteerFile, address: JapaneseAddress): Promise<Answer | null> {
  const { words, mentions, postcode } = address;
  const areas = areaClues(words, mentions);
  const posted = postcode === null ? [] : await placesWithPostcode(file, postcode);
  const towns = await findTowns(file, words, townRanges(areas, posted));
  const surroundings = [...areas, ...landmarkClues(words, mentions, areas)];
  const clues = [...surroundings, ...townClues(words, towns, areas)];

  const readings = [
    ...clues.map((clue) => read(clue.place, clue, areas, posted)),
    ...posted.map((place) => read(place, null, areas, posted)),
  ];
  const best = unrivalled(
    readings.filter((reading) => isBelievable(reading, address, surroundings)),
    address.written,
  );
  if (!best) return null;
  return { ...pinFor(words, best), pieces: best.areas.length + (best.clue ? 1 : 0) + (best.hasPostcode ? 1 : 0) };
}
