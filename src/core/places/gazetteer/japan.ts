/** Finds the most specific place in Japan that agrees with the rest of an address. */
import { distanceKm } from '../../distance';
import { chomeOf } from './house-numbers';
import { areaClues, landmarkClues, townClues, type Clue } from './japanese-clues';
import { isBelievable, read, SAME_PLACE_KM, type Reading } from './japanese-readings';
import { findTowns, type Mention } from './mentions';
import { pinAt, withinTown } from './pins';
import { placesWithPostcode, type GazetteerFile, type IdRange, type Place } from './places';
import type { Answer, Found } from './results';
import { FIRST_TOWN } from './schema';
import { textOf, type Word } from './words';

interface Text {
  /** As it was typed. */
  written: string;
  words: Word[];
  mentions: Mention[];
  postcode: number | null;
  saysJapan: boolean;
}

const EVERY_TOWN: IdRange = [FIRST_TOWN, FIRST_TOWN * 10];

/** The lead that a reading needs over one far away. A lead of 0.5 is a place ten times as well known. */
function leadNeeded({ place, areas }: Reading): number {
  if (place.kind === 'town') return areas.length > 0 ? 0.2 : 0.3;
  return place.ja.endsWith('区') && areas.length === 0 ? 1 : 0.05;
}

/** The best reading or, if others as good lie far from it, the area that holds them all. */
function unrivalled(readings: Reading[], written: string): Reading | null {
  // 湯川 and 湯の川 share a key, and are two stations.
  const spelledSo = ({ kind, ja }: Place): boolean => kind === 'station' && written.includes(`${ja}駅`);
  const standing = ({ score, place }: Reading): number =>
    score + Math.log10(place.fame + 1000) / 2 + (spelledSo(place) ? 1.5 : 0);
  const [best, ...others] = readings.sort((a, b) => standing(b) - standing(a));
  if (!best) return null;

  const nested = (a: Place, b: Place): boolean => a.within.includes(b.id) || b.within.includes(a.id);
  const rivals = others.filter(
    (other) =>
      standing(best) - standing(other) < leadNeeded(best) &&
      !nested(best.place, other.place) &&
      distanceKm(best.place, other.place) > SAME_PLACE_KM,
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
  const formal = areas.filter((area) => area.formal).map(({ place }) => place);
  if (formal.length === 0 && posted.length === 0) return [EVERY_TOWN];
  const named = [...new Map(areas.map(({ place }) => [place.id, place])).values()].filter(
    (place) => place.kind !== 'prefecture' || !formal.some(({ within }) => within.includes(place.id)),
  );
  const outermost = named.filter(({ within }) => !named.some(({ id }) => within.includes(id)));
  return [...outermost.flatMap(({ towns }) => (towns ? [towns] : [])), ...posted.map(({ id }): IdRange => [id, id])];
}

export async function locateInJapan(file: GazetteerFile, text: Text): Promise<Answer | null> {
  const { written, words, mentions, postcode, saysJapan } = text;
  const areas = areaClues(words, mentions);
  const posted = postcode === null ? [] : await placesWithPostcode(file, postcode);
  const towns = townClues(words, await findTowns(file, words, townRanges(areas, posted)), areas);
  const surroundings = [...areas, ...landmarkClues(words, mentions, areas)];
  const address = { words, surroundings, posted, saysJapan };

  const readings = [
    ...[...surroundings, ...towns].map((clue) => read(clue.place, clue, address)),
    ...posted.map((place) => read(place, null, address)),
  ].filter((reading) => isBelievable(reading, address));
  const best = unrivalled(readings, written);
  if (!best) return null;
  return { ...pinFor(words, best), pieces: best.areas.length + Number(best.clue !== null) + Number(best.hasPostcode) };
}
