import { LIMITS } from '../model';
import { advertStart } from './adverts';
import { linkAtStartOf, pastedApart } from './link-end';
import { isWebLink } from './url';

/** A stretch of text that is not prose: a link, or, with no `url`, a sharing app's advert. */
export interface LinkSpan {
  url: string | null;
  start: number;
  end: number;
}

/** One character that can be inside a link: no space, invisible mark, emoji, arrow, quote or CJK punctuation. */
export const LINK_CHARACTER =
  '[^\\s\\p{Cc}\\p{Cf}\\p{Cs}\\p{So}\\p{Extended_Pictographic}\\u{1f3fb}-\\u{1f3ff}\\ufe0e\\ufe0f\\u20e3<>"`\\\\«»' +
  '\\u2014\\u2015\\u2018\\u201a-\\u203b\\u2190-\\u22ff\\u27f0-\\u27ff\\u3001-\\u3004\\u3008-\\u3020' +
  '\\uff01-\\uff0f\\uff1a-\\uff20\\uff3b-\\uff40\\uff5b-\\uff65]';

/** Google Maps writes a dropped pin's degrees and seconds marks unescaped. */
const ANGLE_MARK = '°|"(?=[NSEW][+/])';
const SCHEME = '[Hh][Tt][Tt][Pp][Ss]?://';
/** A second scheme starts a new link, unless it follows `/` or `=` as in archive and redirect links. */
const RUN = new RegExp(
  `${SCHEME}(?:[/=]${SCHEME}|(?!${SCHEME})(?:${LINK_CHARACTER}|${ANGLE_MARK})){1,${LIMITS.url}}`,
  'gu',
);
/** A lone word after the scheme is a link cut short. */
const HAS_REAL_HOST = /^https?:\/\/(?:localhost|\[|[^/?#.:]+[.:/][^.])/i;

function* runsIn(text: string): Generator<{ run: string; start: number }> {
  for (const { 0: whole, index } of text.matchAll(RUN)) {
    if (whole.length > LIMITS.url) continue;
    let start = index;
    for (const run of pastedApart(whole)) {
      yield { run, start };
      start += run.length;
    }
  }
}

export function findLinks(text: string): LinkSpan[] {
  const spans: LinkSpan[] = [];
  for (const { run, start } of runsIn(text)) {
    let url = linkAtStartOf(run);
    // Ids can end in an underscore, so one is Markdown's only if it also opens the link.
    if (text[start - 1] === '_') url = url.replace(/__?$/, '');
    if (!HAS_REAL_HOST.test(url) || !isWebLink(url)) continue;

    const end = start + url.length;
    const last = spans.at(-1);
    const advert = last?.url ? advertStart(last.url, text.slice(last.end, start), url) : null;
    spans.push(last && advert !== null ? { url: null, start: last.end + advert, end } : { url, start, end });
  }
  return spans;
}

/** The http(s) links in any text, as written and in order, without the sharing app's own advert. */
export const extractLinks = (text: string): string[] => findLinks(text).flatMap(({ url }) => url ?? []);
