/** What the numbers around a Japanese town's name say. */
import { clauseAround, textOf, type Span, type Word } from './words';

const isNumber = (word: Word | undefined): boolean => word?.script === 'digits';
const isFloor = (words: Word[], at: number): boolean => /^(?:f|階|st|nd|rd|th)$/.test(words[at + 1]?.text ?? '');

/** Where the house number begins: after the town, or in romaji also before it, as in 2-3-1 Jingumae. */
export function houseNumberAt(words: Word[], town: Span): number | null {
  let before = town.start - 1;
  if (words[town.start]?.script === 'letters' && isNumber(words[before])) {
    while (words[before]?.gap === 'hyphen' && isNumber(words[before - 1])) before--;
    return before;
  }
  return isNumber(words[town.end]) && !isFloor(words, town.end) ? town.end : null;
}

/** The chome that is spelled out, or else the first of two or three numbers. */
export function chomeOf(words: Word[], town: Span): number | null {
  const first = houseNumberAt(words, town);
  const romaji = words[town.start]?.script === 'letters';
  const spelled = words.findIndex((word, at) => isNumber(word) && words[at + 1]?.text === 'chome');
  if (spelled >= 0) return Number(words[spelled]?.text);
  if (first === null) {
    const { start } = clauseAround(words, town);
    return romaji && isNumber(words[start + 2]) && words[start + 2]?.gap === 'hyphen'
      ? Number(words[start]?.text)
      : null;
  }
  return textOf(words, first + 1, first + 2) === '番' ? null : Number(words[first]?.text);
}
