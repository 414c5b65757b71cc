export interface Found<Meaning> {
  word: string;
  meaning: Meaning;
}

type Lexicon<Meaning> = (text: string) => Found<Meaning>[];

const RUN = /#?[a-z\u00df-\u01b0\u1ea1-\u1ef9]+|[\u0e01-\u0e4e\u3005\u3041-\u30fc\u4e00-\u9fff\uac00-\ud7a3]+/g;
const UNSPACED = /^[\u0e01-\u0e4e\u3005-\ud7a3]/;
const KATAKANA = /[ァ-ー]/;
/** The short words that do end compounds of their own kind: メロンパン, ワインバー. */
const COMPOUND_END = /パン|バー|パイ|カツ|ラテ|ハム|ネコ|ヘビ|サメ|クマ|サル|リス|ヤギ|ゾウ/;
const LONGEST_PHRASE = 3;
const SHORTEST_IN_HASHTAG = 4;
const LONGEST_HASHTAG = 40;

/** A short katakana word is easily part of an unrelated one: パン of パンフレット. */
function isInsideLoanword(run: string, at: number, size: number): boolean {
  const [before, after] = [KATAKANA.test(run.charAt(at - 1)), KATAKANA.test(run.charAt(at + size))];
  return size <= 2 ? after || (before && !COMPOUND_END.test(run.slice(at, at + size))) : before && after;
}

/** The words of a list, which spaces separate. An underscore joins the words of a phrase. */
export const wordsOf = (list: string): string[] =>
  list
    .trim()
    .split(/\s+/)
    .map((word) => word.replace(/_/g, ' '));

/**
 * Finds known words in a text, the longest first, so that パンツ is not パン. It looks words up in a table, since an
 * interpreter would try every branch of one large regex at every character.
 */
export function lexicon<Meaning>(lists: [words: string, meaning: Meaning][]): Lexicon<Meaning> {
  const known = new Map<string, Found<Meaning>>();
  const longestFrom = new Map<string, number>();
  const phraseStarts = new Set<string>();
  for (const [list, meaning] of lists) {
    for (const word of wordsOf(list)) {
      known.set(word, { word, meaning });
      longestFrom.set(word.charAt(0), Math.max(word.length, longestFrom.get(word.charAt(0)) ?? 0));
      if (word.includes(' ')) phraseStarts.add(word.slice(0, word.indexOf(' ')));
    }
  }
  const singular = (word: string): Found<Meaning> | undefined =>
    known.get(word) ??
    (word.endsWith('s')
      ? (known.get(word.slice(0, -1)) ?? known.get(word.replace(/ies$/, 'y').replace(/(?<=[hosx])es$/, '')))
      : undefined);

  function unspaced(run: string, found: Found<Meaning>[]): void {
    for (let at = 0; at < run.length; at++) {
      for (let size = Math.min(longestFrom.get(run.charAt(at)) ?? 0, run.length - at); size > 0; size--) {
        const match = known.get(run.slice(at, at + size));
        if (!match) continue;
        const insideLoanword = size <= 3 && KATAKANA.test(run.charAt(at)) && isInsideLoanword(run, at, size);
        if (insideLoanword) break;
        found.push(match);
        at += size - 1;
        break;
      }
    }
  }

  function hashtag(tag: string, found: Found<Meaning>[]): void {
    const whole = singular(tag);
    if (whole) return void found.push(whole);
    let head: Found<Meaning> | undefined;
    let tail: Found<Meaning> | undefined;
    for (let size = Math.min(tag.length - 2, LONGEST_HASHTAG); size >= SHORTEST_IN_HASHTAG; size--) {
      head ??= singular(tag.slice(0, size));
      tail ??= singular(tag.slice(-size));
    }
    // Shorter words turn up inside others by chance, but for these two.
    tail ??= known.get(/^(?:cat|dog)(?=l[io]|mom|dad)|(?:cat|dog)$/.exec(tag)?.[0] ?? '');
    if (head) found.push(head);
    if (tail) found.push(tail);
  }

  return (text) => {
    const runs = text.toLowerCase().match(RUN) ?? [];
    const found: Found<Meaning>[] = [];
    for (let i = 0; i < runs.length; i++) {
      const run = runs[i] ?? '';
      if (run.charAt(0) === '#') hashtag(run.slice(1), found);
      else if (UNSPACED.test(run)) unspaced(run, found);
      else {
        for (let size = phraseStarts.has(run) ? LONGEST_PHRASE : 1; size > 0; size--) {
          const match = singular(size === 1 ? run : runs.slice(i, i + size).join(' '));
          if (!match) continue;
          found.push(match);
          i += size - 1;
          break;
        }
      }
    }
    return found;
  };
}
