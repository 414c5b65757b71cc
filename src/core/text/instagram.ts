export interface WrappedCaption {
  /** The account's name or handle, which may or may not be the shop's. */
  author: string | null;
  caption: string;
}

/** A wrapper is a name and a few words, so a colon and quote later than this belong to the caption. */
const LONGEST_LEAD = 250;
const OPENING = /[:：][\s\u200e\u200f]*(["“„«「])/g;
const CLOSERS: Record<string, string> = { '"': '"', '“': '”', '„': '“”', '«': '»', '「': '」' };
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The word that ties a name to "Instagram", in the languages that put one there. */
const TIE = /(?:\s(?:on|en|no|sur|su|auf|op|på|na|di|trên|v|в|у|на|στο|على|در|บน|在|[-–—•|])|(?:さん)?は|の|님의|,)$/i;
/** "Instagram", and at most a particle or a short phrase before the colon. */
const SITE_NAME = /Instagram(?:['’]?\S{0,12}| \S{1,4}|の\s?\S{1,8})$/;
/** "Instagram의 NAME님" and "Instagram 用户 NAME" put the name last. */
const NAME_LAST = /^Instagram(?:의|\s?(?:用户|上的|'da))\s*(.+?)(?:님)?$/;
/** Two counts, a dash and a handle: "572 likes, 130 comments - kissa_hoshi on May 20, 2026". */
const COUNTED = /\d[^,，、]{0,30}[,，、][^\d]{0,20}\d.{0,30}?\s?[-–—―]\s(.+)$/;
/** A post whose counts are hidden: "kissa_hoshi on May 20, 2026", or the date first. */
const DATED = /^(?:([\w.]{1,30})(?: \S{1,3}|,) \p{L}+ \d{1,2}, \d{4}|\p{L}+ \d{1,2}, \d{4}[、,]\s?([\w.]{1,30}))$/u;

/** The author that the words before the caption name: null if they name none, undefined if they are no wrapper. */
function authorIn(lead: string): string | null | undefined {
  const signature = COUNTED.exec(lead)?.[1];
  const nameLast = NAME_LAST.exec(signature ?? lead)?.[1];
  if (nameLast) return nameLast;
  const site = SITE_NAME.exec(signature ?? lead);
  if (site) {
    const name = site.input.slice(0, site.index).trimEnd().replace(TIE, '');
    return name.replace(/\s*\(@[\w.]+\)$/, '').trim() || null;
  }
  const handle = signature && /^[a-z\d_.]{1,30}(?=$|[\s,、])/.exec(signature)?.[0];
  if (handle) return handle;
  const dated = DATED.exec(lead);
  return dated ? (dated[1] ?? dated[2]) : undefined;
}

/** A caption that was cut short has no closing quote. */
function withoutCloser(rest: string, opener: string): string {
  const end = rest.replace(DIRECTION_MARKS, '').trim();
  const quoted = /[.。]$/.test(end) ? end.slice(0, -1) : end;
  return CLOSERS[opener]?.includes(quoted.slice(-1)) ? quoted.slice(0, -1).trim() : end;
}

/** Takes a caption out of the sentence that Instagram's og:title or og:description wraps it in, in any language. */
export function unwrapCaption(text: string): WrappedCaption | null {
  const start = text.slice(0, LONGEST_LEAD);
  for (const opening of start.matchAll(OPENING)) {
    const lead = start.slice(0, opening.index).replace(DIRECTION_MARKS, '').trim();
    const author = lead.includes('\n') ? undefined : authorIn(lead);
    if (author === undefined) continue;
    return { author, caption: withoutCloser(text.slice(opening.index + opening[0].length), opening[1] ?? '') };
  }
  return null;
}
