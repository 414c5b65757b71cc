import type { LinkSpan } from './extract';

const OPENERS = '([<{"\'“「『（【＜';
const CLOSERS = ')]>}"\'”」』）】＞';
const SAYS_SOMETHING = /[\p{L}\p{N}\p{So}]/u;
const LEFTOVER_PUNCTUATION = /^[.,;、。，]+/;

/** The text before each link, and last the text after them all, without adverts or the brackets round a link. */
function gapsBetween(text: string, spans: LinkSpan[]): string[] {
  const gaps: string[] = [];
  let gap = '';
  let position = 0;
  for (const { url, start, end } of spans) {
    const pair = start > position ? OPENERS.indexOf(text.charAt(start - 1)) : -1;
    const margin = pair >= 0 && text[end] === CLOSERS[pair] ? 1 : 0;
    gap += text.slice(position, start - margin);
    position = end + margin;
    if (url === null) continue;
    gaps.push(margin ? gap.replace(/\[([^[\]\n]{0,300})\]$/, '$1') : gap);
    gap = '';
  }
  return [...gaps, gap + text.slice(position)];
}

/** Where the text between two links stops being about the first. */
function divide(gap: string, proseLeads: boolean): number {
  for (const divider of ['\n\n', '\n']) {
    const at = proseLeads ? gap.indexOf(divider) : gap.lastIndexOf(divider);
    if (at >= 0) return at;
  }
  return proseLeads ? 0 : gap.length;
}

function join(before: string, after: string): string {
  const [left, right] = [before.trim(), after.replace(LEFTOVER_PUNCTUATION, '').trim()];
  const space = before.slice(before.trimEnd().length) + after.slice(0, after.length - after.trimStart().length);
  return [left, right].filter((part) => SAYS_SOMETHING.test(part)).join(space.includes('\n') ? '\n' : ' ');
}

/** The prose that belongs to each link. People write it either before every link or after every link. */
export function proseOfEach(text: string, spans: LinkSpan[]): string[] {
  const gaps = gapsBetween(text, spans).map((gap) => gap.replace(/\n[^\S\n]+(?=\n)/g, '\n'));
  const proseLeads = /\p{L}/u.test(gaps[0] ?? '') || !/\p{L}/u.test(gaps.at(-1) ?? '');
  let before = gaps[0] ?? '';
  return gaps.slice(1).map((gap, i) => {
    const at = i === gaps.length - 2 ? gap.length : divide(gap, proseLeads);
    const prose = join(before, gap.slice(0, at));
    before = gap.slice(at).replace(LEFTOVER_PUNCTUATION, '');
    return prose;
  });
}

/** The text with its links and adverts taken out. */
export const withoutLinks = (text: string, spans: LinkSpan[]): string => gapsBetween(text, spans).reduce(join).trim();
