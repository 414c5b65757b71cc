/** Tells the parts of an address abroad that are only a place's name from those that are a street or a building. */
import { clauseAround, covers, type Span, type Word } from './words';

/** Words that say what kind of place a name is. */
const KIND_OF_PLACE =
  /^(?:city|of|town|village|township|district|county|province|municipality|greater|centro|centre|center|downtown|cedex|dc|si|shi|gu|kota|khet|quan|市|区|県|州)$/;

function isPostcodePart(words: Word[], at: number): boolean {
  const [before, word, after] = [words[at - 1], words[at], words[at + 1]];
  if (word?.script === 'digits') return true;
  const touchesDigits =
    (before?.script === 'digits' && word?.gap !== 'comma') || (after?.script === 'digits' && after.gap !== 'comma');
  return touchesDigits && word?.script === 'letters' && word.text.length <= 2;
}

/** Whether every word of `part` is in one of the `names`, part of a postcode, or a word such as "City". */
export function holdsOnly(words: Word[], part: Span, names: Span[]): boolean {
  for (let at = part.start; at < part.end; at++) {
    if (names.some((name) => covers(name, at)) || isPostcodePart(words, at)) continue;
    if (!KIND_OF_PLACE.test(words[at]?.text ?? '')) return false;
  }
  return true;
}

export const endsText = (words: Word[], { end }: Span): boolean =>
  holdsOnly(words, { start: end, end: words.length }, []);

export function fillsClause(words: Word[], span: Span): boolean {
  const { start, end } = clauseAround(words, span);
  return start === span.start && end === span.end;
}

/** The last number long enough to be a postcode. The first word is a house number. */
export const postcodeIn = (words: Word[]): string | undefined =>
  words.filter(({ script, text }, at) => at > 0 && script === 'digits' && text.length >= 4).at(-1)?.text;
