import { LIMITS } from '../model';
import { LINK_CHARACTER, type LinkSpan } from './extract';
import { withoutPunctuation } from './link-end';
import { APP_SCHEMES, readMapLink } from './map/read';
import { mapLinkStating } from './map/write';

/** Apps leave spaces unescaped after a comma, in a label's brackets and in a search that ends the line. */
const SPACED = ', (?=-?\\d)|\\((?:[^()\\n]|\\([^()\\n]{1,50}\\)){1,200}\\)|q=(?![-\\d.]+(?:,|%2C))[^\\n&%+:]{1,200}$';
const APP_LINK = new RegExp(
  `(?<![a-z\\d])(?:${APP_SCHEMES.join('|')}):(?:${SPACED}|(?!https?://)${LINK_CHARACTER}){1,${LIMITS.url}}`,
  'gimu',
);

/** The `geo:` and other map-app links in a text, each as a web link to the same place. */
export function findAppLinks(text: string): LinkSpan[] {
  return [...text.matchAll(APP_LINK)].flatMap(({ 0: run, index: start }) => {
    const link = withoutPunctuation(run);
    const place = readMapLink(link);
    return place ? { url: mapLinkStating(place), start, end: start + link.length } : [];
  });
}
