import type { BuiltInGenre } from '../../model';
import { findAreaWords } from './areas';
import type { Caption } from './caption';
import type { Found } from './words/lexicon';
import { findTopicWords, type Sense, type Topic } from './words/topics';

const QUANTITY = /\d ?(?:g|ml|cc|cups?|oz)\b|\d ?(?:°[CF]|W\b)|\d{3}[CF]\b/g;
/** A price, a score, or going somewhere with a name. */
const OUTING = /[£$€¥]\d|\d\/10\b|\b[Aa]t (?:@|[A-Z][a-z])|に行っ|へ行っ|お店|\b(?:places|spots?)\b/;
/** "The gumbo at Marie's": no list holds every dish. */
const DISH_AT_PLACE = /\b[Tt]he (?:[a-z]{2,15} ){1,3}at (?:@|[A-Z][a-z])/;
const EMOJI: [Topic, RegExp][] = [
  ['dish', /\ud83c[\udf54-\udf7b]|\ud83e[\udd42\udd43\udd50-\udd59\udd5b-\udd6f\uddc1\uddcb]|☕/],
  ['animals', /\ud83d[\udc07\udc08\udc15\udc27\udc29\udc30\udc31\udc36\udc39\udc3c\udc3e\ude38-\ude3d]/],
  ['fashion', /\ud83d[\udc54-\udc62]|🧥/],
  ['travel', /✈|⛩|♨|🏝|🏖|🏔|⛰|🗻|🏯|🧳/],
];
/** One passing word is not a subject. */
const LEAST_EVIDENCE = 1.8;

/** `words` are the caption's topic words. `names` are those of its places, or null if it has no place. */
export function readGenre({ text, authors }: Caption, words: Found<Sense>[], names: string[] | null): BuiltInGenre {
  const sum: Record<Topic, number> = { dish: 0, dining: 0, cooking: 0, travel: 0, animals: 0, fashion: 0, other: 0 };
  const seen = new Map<string, number>();
  for (const { word, meaning } of words) {
    const times = (seen.get(word) ?? 0) + 1;
    seen.set(word, times);
    sum[meaning.topic] += meaning.weight / times;
  }
  for (const { meaning } of findTopicWords(authors.join(' #'))) sum[meaning.topic] += meaning.weight / 3;
  // What kind of place it is says more than what is near it or served there.
  for (const name of names ?? []) {
    const kind = findTopicWords(name).pop()?.meaning;
    if (kind && (kind.role === 'venue' || kind.topic === 'dish')) sum[kind.topic] += kind.weight;
  }
  for (const [topic, emoji] of EMOJI) if (emoji.test(text)) sum[topic] += names && topic === 'animals' ? 0.5 : 1.5;
  if (sum.dish > 0 && OUTING.test(text)) sum.dining += 1.5;
  if (DISH_AT_PLACE.test(text)) sum.dining += 1.8;
  if (sum.dish === 0 && findAreaWords(text.slice(0, 200)).some(({ meaning }) => meaning === 'region')) sum.travel += 1;
  if (sum.dish > 0) sum.cooking += Math.min(text.match(QUANTITY)?.length ?? 0, 4);

  const cooking = names ? sum.cooking / 2 - 4 : sum.cooking;
  const isHomeMade = cooking > sum.dining && (sum.dish > 0 || cooking >= 3);
  const scores: [BuiltInGenre, number][] = [
    [isHomeMade ? 'Cooking' : 'Food', sum.dish + (isHomeMade ? cooking : sum.dining)],
    ['Animals', sum.animals],
    ['Travel', sum.travel],
    ['Fashion', sum.fashion],
    ['Other', sum.other],
  ];
  const [genre, score] = scores.reduce((best, next) => (next[1] > best[1] ? next : best));
  return score >= (names ? 1 : LEAST_EVIDENCE) ? genre : 'Other';
}
