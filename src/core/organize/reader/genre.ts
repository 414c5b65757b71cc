import type { BuiltInGenre } from '../../model';
import type { Found } from './words/lexicon';
import type { Sense, Topic } from './words/topics';

const QUANTITY = /\d ?(?:g|ml|cc|cups?|oz)\b|\d ?(?:°[CF]|W\b)/g;
const EMOJI: [Topic, RegExp][] = [
  ['dish', /\ud83c[\udf54-\udf7b]|\ud83e[\udd50-\udd6f]|☕/],
  ['animals', /\ud83d[\udc07\udc08\udc15\udc27\udc29\udc30\udc31\udc36\udc39\udc3c\udc3e\ude38-\ude3d]/],
  ['fashion', /\ud83d[\udc54-\udc62]|🧥/],
  ['travel', /✈|⛩|♨|🏝|🏖|🏔|⛰|🗻|🏯|🧳/],
];
/** One passing word is not a subject. */
const LEAST_EVIDENCE = 2;

/** `words` are the topic words of `text`. A post that gives a place is seldom about cooking at home. */
export function readGenre(text: string, words: Found<Sense>[], hasPlace: boolean): BuiltInGenre {
  const sum: Record<Topic, number> = { dish: 0, dining: 0, cooking: 0, travel: 0, animals: 0, fashion: 0, other: 0 };
  const seen = new Map<string, number>();
  for (const { word, meaning } of words) {
    const times = (seen.get(word) ?? 0) + 1;
    seen.set(word, times);
    sum[meaning.topic] += meaning.weight / times;
  }
  for (const [topic, emoji] of EMOJI) if (emoji.test(text)) sum[topic] += 1.5;
  if (sum.dish > 0) sum.cooking += Math.min(text.match(QUANTITY)?.length ?? 0, 4);

  const cooking = hasPlace ? sum.cooking / 4 : sum.cooking;
  const isHomeMade = cooking > sum.dining && (sum.dish > 0 || cooking > 3);
  const scores: [BuiltInGenre, number][] = [
    [isHomeMade ? 'Cooking' : 'Food', sum.dish + (isHomeMade ? cooking : sum.dining)],
    ['Animals', sum.animals],
    ['Travel', sum.travel],
    ['Fashion', sum.fashion],
    ['Other', sum.other],
  ];
  const [genre, score] = scores.reduce((best, next) => (next[1] > best[1] ? next : best));
  return score >= (hasPlace ? 1 : LEAST_EVIDENCE) ? genre : 'Other';
}
