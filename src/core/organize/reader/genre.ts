import type { BuiltInGenre } from '../../model';
import type { Caption } from './caption';
import { findAreaWords } from './words/areas';
import type { Found } from './words/lexicon';
import { findTopicWords, type Sense, type Topic } from './words/topics';

const QUANTITY = /\d ?(?:k?g|[mc]l|cc|cups?|oz)\b|\d ?(?:°[CF]|W\b)|\d{3}[CF]\b/g;
/** A price, a score, or going somewhere with a name. */
const OUTING =
  /[£$€¥]\d|\d円|\d\/10\b|\b[Aa]t (?:@|[A-Z][a-z])|に行っ|へ行っ|お店(?!の味|みたい|のよう|超え|級)|\b(?:places|spots?)\b/;
/** "The gumbo at Marie's": no list holds every dish. */
const DISH_AT_PLACE = /\b[Tt]he (?:[a-z]{2,15} ){1,3}at (?:@|[A-Z][a-z])/;
const EMOJI: [Topic, RegExp][] = [
  ['dish', /\ud83c[\udf54-\udf7b]|\ud83e[\udd42\udd43\udd50-\udd59\udd5b-\udd6f\uddc1\uddcb]|☕/],
  [
    'animals',
    /\ud83d[\udc07\udc08\udc0e\udc10\udc11\udc15\udc18\udc26-\udc29\udc2c\udc30\udc31\udc34\udc36\udc39\udc3c\udc3e\ude38-\ude3d]|🦉|🦔|🦜|🦦|🦎/,
  ],
  ['fashion', /\ud83d[\udc52-\udc62]|🧥|💄|💅/],
  ['travel', /✈|⛩|♨|🏝|🏖|🏔|⛰|🗻|🏯|🧳|🏕|⛺|🏨|🥾|🏞|🌊/],
];
/** One passing word is not a subject. */
const LEAST_EVIDENCE = 1.8;

type Evidence = Record<Topic, number>;

/** How much a post says of each topic. `words` are its topic words; one that recurs counts for less each time. */
export function weighTopics({ text, authors }: Caption, words: Found<Sense>[]): Evidence {
  const sum = { dish: 0, ingredient: 0, dining: 0, cooking: 0, travel: 0, animals: 0, fashion: 0, other: 0 };
  const seen = new Map<string, number>();
  for (const { word, meaning } of words) {
    const times = (seen.get(word) ?? 0) + 1;
    seen.set(word, times);
    sum[meaning.topic] += meaning.weight / times;
  }
  for (const { meaning } of findTopicWords(authors.join(' #'))) sum[meaning.topic] += meaning.weight / 2;
  // Hashtags are the author's own word on the subject.
  for (const { meaning } of findTopicWords(text.match(/#\S+/g)?.join(' ') ?? ''))
    sum[meaning.topic] += meaning.weight / 3;
  for (const [topic, emoji] of EMOJI) if (emoji.test(text)) sum[topic] += 1.5;
  sum.dish += sum.ingredient;
  if (sum.dish > 0 && OUTING.test(text)) sum.dining += 1.5;
  if (sum.other === 0 && DISH_AT_PLACE.test(text)) sum.dining += 1.8;
  if (sum.dish > 0) sum.cooking += Math.min(text.match(QUANTITY)?.length ?? 0, 4);
  else if (findAreaWords(text.slice(0, 200)).some(({ meaning }) => meaning === 'region')) sum.travel += 0.9;
  return sum;
}

function likeliest(sum: Evidence, least: number, otherwise: BuiltInGenre): BuiltInGenre {
  const isHomeMade = sum.cooking > sum.dining && (sum.dish > 0 || sum.cooking >= 3 + sum.other * 2);
  const scores: [BuiltInGenre, number][] = [
    [isHomeMade ? 'Cooking' : 'Food', sum.dish + (isHomeMade ? sum.cooking : sum.dining)],
    ['Animals', sum.animals],
    ['Travel', sum.travel],
    ['Fashion', sum.fashion],
    ['Other', sum.other],
  ];
  const [genre, score] = scores.reduce((best, next) => (next[1] > best[1] ? next : best));
  return score >= least ? genre : otherwise;
}

/** The genre of a post that may or may not have a place. A review has a few cooking words too. */
export const genreOfWords = (sum: Evidence): BuiltInGenre =>
  likeliest({ ...sum, cooking: sum.cooking - 1.5 }, LEAST_EVIDENCE, 'Other');

const homeCooking = (sum: Evidence): number => sum.cooking + Math.min(sum.ingredient / 2, 2);

/** Whether a post that sounds like an outing says nearly as much of cooking, or of something else altogether. */
export function hasRivalSubject(sum: Evidence): boolean {
  const mayBeRecipe = sum.cooking >= 2 && homeCooking(sum) > sum.dining + 0.5;
  return mayBeRecipe || sum.other > 0.6 * Math.max(sum.dish + sum.dining, sum.travel);
}

/** Food with no place was most likely made at home, and a cook speaks of restaurants too. */
export function genreWithoutPlace(sum: Evidence): BuiltInGenre {
  const genre = likeliest(sum, LEAST_EVIDENCE, 'Other');
  const dining = sum.cooking >= 2 ? sum.dining * 0.6 : sum.dining;
  return genre === 'Food' && homeCooking(sum) > dining ? 'Cooking' : genre;
}

/** What kind of place it is says more than what is near it or served there. Most places that people save serve food. */
export function genreOfPlaces(evidence: Evidence, names: string[]): BuiltInGenre {
  const sum = { ...evidence, cooking: evidence.cooking / 2 - 4 };
  for (const name of names) {
    const senses = findTopicWords(name).map(({ meaning }) => meaning);
    const venue = senses.filter(({ role }) => role === 'venue').pop();
    const kind = venue ?? senses.filter(({ topic }) => topic === 'dish').pop();
    if (kind) sum[kind.topic] += kind.weight;
    // "The Dog and Duck" is no post about animals.
    for (const { topic, weight } of senses)
      if (topic === 'animals' && kind?.topic !== 'animals') sum.animals -= weight / 2;
  }
  return likeliest(sum, 1, 'Food');
}
