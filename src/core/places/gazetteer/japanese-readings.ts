/** Scores the ways to read a Japanese address, and decides which of them can be trusted. */
import { distanceKm } from '../../distance';
import { fillsClause } from './clauses';
import { houseNumberAt } from './house-numbers';
import { isArea, type Clue } from './japanese-clues';
import { type Place } from './places';
import type { Kind } from './schema';
import { covers, overlap, textOf, type Word } from './words';

interface JapaneseAddress {
  words: Word[];
  /** The areas, stations and districts that it names. */
  surroundings: Clue[];
  /** The towns that its postcode stands for. */
  posted: Place[];
  saysJapan: boolean;
}

/** One way to read the address: a place, the clue that names it, and the areas named that it lies in. */
export interface Reading {
  place: Place;
  /** Null if only the postcode points to the place. */
  clue: Clue | null;
  areas: Clue[];
  hasPostcode: boolean;
  score: number;
}

export const SAME_PLACE_KM = 10;
/** What may be left over in a text that is only the name of a place. New stations begin with their town: 高輪ゲートウェイ駅. */
const FILLER =
  /^(?:日本国?|周辺|付近|近く|界隈|えりあ|[東西南北]口|丁目?|番地?|号|japan|jp|near|in|area|chome|jr){0,6}$|^[ぁ-ゖー]{0,12}駅前?$/;
/** Names that are everyday words too, and mean no one place when they stand alone. */
const COMMON_WORD =
  /^(?:[東西南北中上下港緑泉旭森桜]|中央|駅前|[本新元]町|(?:市役所|大学|県庁|公園)前?|海岸|空港|温泉|市場|日本|さくら|みどり|sakura|chuo|kita|minami|higashi|nishi|naka)$/;
/** The least fame with which a short name, which could as well be a shop's or a person's, means the place. */
const FAMOUS: Partial<Record<Kind, number>> = { station: 15_000, district: 15_000, municipality: 0 };
const COMPACT_PREFECTURE_KM = 50;

/** How far a place agrees with an area, from 0 to 1. Stations are placed by distance, and may be just over a border. */
function agreement(place: Place, area: Place): number {
  if (place.within.includes(area.id)) return area.kind === 'prefecture' ? 0.95 : 1;
  if (place.kind !== 'station' && place.kind !== 'district') return 0;
  const share = distanceKm(place, area) / (area.reachKm + 3);
  return share < 1 ? 0.9 - share / 3 : 0;
}

export function read(place: Place, clue: Clue | null, { surroundings, posted }: JapaneseAddress): Reading {
  const areas: Clue[] = [];
  let score = clue?.weight ?? 0;
  const agreeing = surroundings
    .filter((area) => isArea(area) && !(clue && overlap(clue, area)))
    .map((area) => ({ area, worth: area.weight * agreement(place, area.place) }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth);
  for (const { area, worth } of agreeing) {
    if (areas.some((used) => overlap(used, area) || used.place.kind === area.place.kind)) continue;
    areas.push(area);
    score += worth;
  }

  const exactly = posted.some(({ id }) => id === place.id);
  const nearly =
    place.kind !== 'prefecture' &&
    posted.some(({ within }) => within.includes(place.id) || (place.kind === 'town' && within[0] === place.within[0]));
  score += exactly ? 4.5 : Number(nearly);
  // A town is a poor guess when its municipality goes unnamed, and a prefecture when its capital would do.
  const inNamedCity = exactly || areas.some((area) => area.place.kind !== 'prefecture');
  if (place.kind === 'town' && !inNamedCity) score -= 1.2;
  if (place.kind === 'prefecture') score -= 0.4;
  return { place, clue, areas, hasPostcode: exactly || nearly, score };
}

/** Whether the clues leave nothing unread but numbers, and the building that follows a house number. */
function explainsAll(words: Word[], { place, clue, areas }: Reading): boolean {
  const clues = clue ? [clue, ...areas] : areas;
  const number = clue && place.kind === 'town' ? houseNumberAt(words, clue) : null;
  const afterNumber = number === null ? undefined : words[number + 1];
  const isBlock = words[0]?.script === 'japanese' && (afterNumber?.gap === 'hyphen' || afterNumber?.text === '丁');
  const unread = words
    .slice(0, isBlock ? Number(number) : words.length)
    .filter((word, at) => word.script !== 'digits' && !clues.some((span) => covers(span, at)));
  return FILLER.test(textOf(unread));
}

function isContradicted(clue: Clue, { words, surroundings }: JapaneseAddress): boolean {
  return surroundings
    .filter((other) => !overlap(other, clue))
    .some((other) =>
      isArea(other)
        ? other.formal || other.end === clue.start || fillsClause(words, other)
        : clue.place.kind === 'town' &&
          fillsClause(words, other) &&
          distanceKm(other.place, clue.place) > SAME_PLACE_KM,
    );
}

/** For a name with no area or postcode to bear it out. */
function standsAlone(reading: Reading, clue: Clue, address: JapaneseAddress): boolean {
  const { words, saysJapan } = address;
  const name = textOf(words, clue.start, clue.end);
  if (isContradicted(clue, address) || COMMON_WORD.test(name)) return false;
  if (clue.formal) return true;

  const numbered = houseNumberAt(words, clue) !== null;
  const syllables = /^[a-z]/.test(name) ? name.length / 2.5 : name.length;
  const distinctive = clue.form === 'full' && syllables > 4;
  if (saysJapan && (isArea(clue) || numbered || distinctive || fillsClause(words, clue))) return true;
  if (!explainsAll(words, reading)) return false;
  const { kind, fame } = clue.place;
  const isShort = syllables < 3 || /^[ぁ-ゖ]{3}$/.test(name);
  return numbered || (clue.form !== 'other' && (!isShort || fame >= (FAMOUS[kind] ?? Infinity)));
}

export function isBelievable(reading: Reading, address: JapaneseAddress): boolean {
  const { words, saysJapan } = address;
  const { place, clue, areas, hasPostcode } = reading;
  if (place.kind === 'prefecture') {
    return explainsAll(words, reading) || (saysJapan && place.reachKm < COMPACT_PREFECTURE_KM);
  }
  if (!clue) return saysJapan || areas.length > 0 || explainsAll(words, reading);
  if (hasPostcode || areas.some(({ formal }) => formal) || (isArea(clue) && clue.formal)) return true;
  if (areas.length === 0) return standsAlone(reading, clue, address);
  const numbered = houseNumberAt(words, clue) !== null;
  return saysJapan || clue.formal || numbered || areas.length > 1 || explainsAll(words, reading);
}
