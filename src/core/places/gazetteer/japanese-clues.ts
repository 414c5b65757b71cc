/** Decides which mentions of Japanese places are meant as such, and how much each says. */
import { houseNumberAt } from './house-numbers';
import { STATION_WORD, type Mention } from './mentions';
import { isBreak, isInside, textOf, type Word } from './words';

export interface Clue extends Mention {
  weight: number;
  /** Written with its 県, 市, 区, 駅 or the like, so it is surely a place and not part of a shop's name. */
  formal: boolean;
}

const AREA_WORD = /^(?:city|ward|prefecture|pref|town|village|metropolis)$/;
/** What may be written hard against the front of a station's name: a line, a company or a particle. */
const BEFORE_STATION = /(?:[線鉄電急王成武阪海はのりら]|めとろ|都営|市営)$/;

/** Kita-Senju is not Senju. */
const PART_OF_NAME = /^(?:kita|minami|higashi|nishi|shin|kami|shimo|naka|moto|hon|oku)$/;

export const isArea = ({ place: { kind } }: Mention): boolean =>
  kind === 'prefecture' || kind === 'municipality' || kind === 'ward';

function lengthBonus(words: Word[], { start, end }: Mention): number {
  const characters = textOf(words, start, end).length / (words[start]?.script === 'letters' ? 3 : 1);
  return Math.min(characters, 10) / 4;
}

function clueFrom(words: Word[], mention: Mention, formal: boolean, bonus = 0): Clue {
  const doubt = mention.form === 'other' ? 0.7 : 0;
  return { ...mention, formal, weight: 2 + lengthBonus(words, mention) + (formal ? 1 : 0) + bonus - doubt };
}

/** The word after a mention, if it belongs to the same clause. */
const wordAfter = (words: Word[], { end }: Mention): string =>
  words[end]?.gap === 'comma' ? '' : (words[end]?.text ?? '');

export function areaClues(words: Word[], mentions: Mention[]): Clue[] {
  const areas = mentions.filter(isArea);
  const inFull = areas.filter(({ form }) => form === 'full');

  return areas.flatMap((area) => {
    if (inFull.some((longer) => isInside(area, longer))) return [];
    if (area.form === 'full') return clueFrom(words, area, true);
    if (AREA_WORD.test(wordAfter(words, area))) return clueFrom(words, { ...area, end: area.end + 1 }, true);
    return isBreak(words, area.start) || areas.some(({ end }) => end === area.start)
      ? clueFrom(words, area, false)
      : [];
  });
}

const opensName = (words: Word[], areas: Clue[], at: number): boolean =>
  isBreak(words, at) || areas.some(({ end }) => end === at);

/** Stations and districts. A station that is not called one stands for the district around it. */
export function landmarkClues(words: Word[], mentions: Mention[], areas: Clue[]): Clue[] {
  const landmarks = mentions.filter((mention) => !isArea(mention));
  return landmarks.flatMap((mention) => {
    const { start, end, place, form } = mention;
    const before = words[start]?.gap === 'comma' ? '' : textOf(words, start - 1, start);
    if (landmarks.some((longer) => longer.end === end && isInside(mention, longer))) return [];
    if (PART_OF_NAME.test(before) || (words[start]?.gap === 'hyphen' && /[a-z]/.test(before))) return [];

    const opens = opensName(words, areas, start);
    if (place.kind === 'station' && STATION_WORD.test(wordAfter(words, mention))) {
      const afterOperator = end - start > 1 && BEFORE_STATION.test(textOf(words, start - 3, start));
      return opens || afterOperator ? clueFrom(words, { ...mention, end: end + 1 }, true, 1.5) : [];
    }
    return opens && form !== 'other' ? clueFrom(words, mention, false, -0.2) : [];
  });
}

export function townClues(words: Word[], towns: Mention[], areas: Clue[]): Clue[] {
  return towns.flatMap((town) => {
    const { start, end, place } = town;
    const own = areas.filter((area) => place.within.includes(area.place.id));
    const followsArea = own.some((area) => area.end === start);
    const [opens, closes] = [opensName(words, areas, start), isBreak(words, end)];
    const japanese = words[start]?.script === 'japanese';
    if (japanese && !(opens && closes) && end - start < 2) return [];
    // Kyoto's addresses name the streets first, and the town last.
    if (japanese && !opens && !closes) return [];
    if (/^(?:通|dori)$/.test(wordAfter(words, town))) return [];

    const numbered = houseNumberAt(words, town) !== null;
    const inBuildingName =
      japanese && own.some((area) => words.slice(area.end, start).some(({ script }) => script === 'digits'));
    const bonus =
      (numbered ? (opens ? 2 : 0.8) : 0) +
      (followsArea ? 1 : 0) -
      (inBuildingName ? 2.5 : 0) -
      (place.located ? 0 : 0.6);
    return clueFrom(words, town, false, bonus);
  });
}
