import { endsText } from './clauses';
import type { Mention } from './mentions';
import { isBreak, type Word } from './words';

/** The country that the text ends with, or in Japanese and Korean order begins with. */
export function countryNamed(words: Word[], mentions: Mention[]): Mention | null {
  /** As Mexico is in New Mexico. */
  const endsLongerName = ({ start, end }: Mention): boolean =>
    mentions.some((other) => other.end === end && other.start < start && other.form === 'full');

  /** As Georgia is in Atlanta, Georgia. */
  const isState = ({ start, end, place }: Mention): boolean =>
    mentions
      .filter((state) => state.place.kind === 'region' && state.start === start && state.end === end)
      .filter((state) => !state.place.within.includes(place.id))
      .some((state) => mentions.some((city) => city.form === 'full' && city.place.within[0] === state.place.id));

  const beginsText = ({ start, end, place }: Mention): boolean =>
    start === 0 &&
    (words[end]?.gap === 'comma' ||
      (!/^[a-z]/.test(words[0]?.text ?? '') &&
        mentions.some((next) => next.start === end && next.place.within.includes(place.id))));

  const countries = mentions.filter((mention) => mention.place.kind === 'country');
  const closing = countries.filter((country) => isBreak(words, country.start) && endsText(words, country));
  return (
    [...closing, ...countries.filter(beginsText)].find((country) => !endsLongerName(country) && !isState(country)) ??
    null
  );
}
