import { isArea } from './areas';
import { isEastAsian } from './cues';
import type { Line } from './lines';
import {
  asName,
  HANDLE,
  isDescription,
  isGeneric,
  isSentence,
  nameInLine,
  PROPER_NAME,
  soundsLikeDish,
  soundsLikePlace,
} from './names';
import { distinct, type Place } from './place';
import { mentionedIn } from './prose';

export interface Block extends Place {
  /** Whether a label, a pin or the address's own line gives the name. Otherwise it is a line above the address. */
  isStated: boolean;
  /** Whether the name opens a paragraph of its own. */
  isSetApart: boolean;
}

const BLOCK_LINES = 8;
const NOT_A_HEADING = /^(?:[@(¥$£€]|http|#.*#|[\d.,~/ -]+円?$)/;
/** "Bring your own towel": only the first word has a capital. */
const INSTRUCTION = /^[A-Z][a-z]+ (?!(?:in|on|at|near|by|of|and|the|d[aeiou]s?|del|l[ae]) [A-Z])[a-z]+ [a-z]/;
const UNKNOWN_LABEL = /^(?:[A-Za-z]{3,12}|[ぁ-ヶ一-鿿]{2,5})(?: ?[:→▶▷]| - ) ?(?=\S)/;
/** A name that follows its address, in a sentence or after a dash. */
const NAME_BEHIND =
  /^(?:(?:にある|の(?=[^、。!]{1,14}(?:[店館園寺社台荘]|ホテル|カフェ)))([^、。!]{2,30}?)(?:さん|です|から|[へで](?![ぁ-ん])|に[行来伺泊]|[、。!]|$)|[の ]?([「『【][^」』】]{1,30}.)| [-–—|] ([A-ZÀ-Ý].{2,30})$)/;
export const MAP_LINK =
  /maps\.app\.goo\.gl|goo\.gl\/maps|google\.[a-z.]{2,6}\/maps|maps\.apple|tabelog\.com|naver\.me|kko\.(?:to|kakao)|retty\.me|hotpepper\.jp|gnavi\.co|yelp\.(?:to|com)/;

export const isPlainlyPlace = ({ shopName, address }: Place): boolean =>
  address !== null || soundsLikePlace(shopName ?? '');

function pinnedName({ text }: Line): string | null {
  // Where line breaks are lost, a remark runs on after the name.
  const head = text.replace(/ [^ ]*[ぁ-ん][^ ]*(?: #.*)?$/, (tail) =>
    isSentence(tail.replace(/!| #.*/g, '')) ? '' : tail,
  );
  if (INSTRUCTION.test(head) && !soundsLikePlace(head.replace(/[,(#].*/, ''))) return null;
  const name = nameInLine(head) ?? mentionedIn(`📍${text}`);
  if (!name || (isGeneric(name) && !soundsLikePlace(name))) return null;
  if (name.includes('・') && isArea(name.slice(0, name.indexOf('・')))) return null;
  // "Ancoats, Manchester" may be a district that we do not know.
  const [, city] = text.split(', ');
  return city && isArea(city) && !name.includes(' ') && !soundsLikePlace(name) ? null : name;
}

/** The name that shares a line with its address, unless a sentence runs up to the address. */
function nameAhead(before: string): string | null {
  const words = before
    .replace(/(?: (?:is )?at |[。.!] ?|(?:住所|場所)は)$/, '')
    .replace(/^.*(?:[。!?]|[a-z]{3}\. |[\udc00-\udfff](?=.*[A-Za-zぁ-鿿]))/, '');
  const name = /(?:^| )[a-z]+ [a-z]+ \(?$|[はをがでたる]、?$/.test(words)
    ? null
    : nameInLine(words.replace(/^ ?(?:Find|Visit|Try) /, ''));
  const isProse = /(?: at |[。.!] ?)$/.test(before);
  return name && !isGeneric(name) && !isDescription(name) && (!isProse || soundsLikePlace(name)) ? name : null;
}

/** The name that a line states outright: after a label or a pin, or ahead of an address. */
function statedName(line: Line): string | null {
  if (line.address) {
    const { before, text } = line.address;
    const behind = NAME_BEHIND.exec(line.text.slice(before.length + text.length))
      ?.slice(1)
      .find(Boolean);
    return nameAhead(before) ?? (behind ? nameInLine(behind) : null);
  }
  if (line.field === 'name') return nameInLine(line.text);
  const isPinned = line.field === 'location' || (line.mark === 'pin' && !line.field);
  return isPinned ? pinnedName(line) : null;
}

/** Where line breaks are lost, the name comes straight after the story's last sentence. */
function trailingName(text: string): string | null {
  const name = asName(/[.!?。\udc00-\udfff] ?([^.!?。\ud800-\udfff]{3,30})$/.exec(text)?.[1] ?? '');
  return name && (soundsLikePlace(name) || PROPER_NAME.test(name)) && !isGeneric(name) && !isDescription(name)
    ? name
    : null;
}

/** The name that heads the block of details around a line. */
function nameAbove(lines: Line[], at: number): string | null {
  const found: string[] = [];
  let gaps = 0;
  let isPastStory = false;
  for (let i = at - 1; i >= Math.max(0, at - BLOCK_LINES) && found.length < 4; i--) {
    const line = lines[i];
    if (!line || line.address || line.field === 'heading') break;
    if (!line.text && (found.length > 0 || ++gaps > 1)) break;
    if (!line.text || line.field || NOT_A_HEADING.test(line.text) || isArea(line.text)) continue;
    // In a block of labelled lines, this one has a label too, though not one that we know.
    const text = lines[at]?.field ? line.text.replace(UNKNOWN_LABEL, '') : line.text;
    const name =
      (text.length > 70 || /[a-z]{3}\. |。./.test(text) ? null : nameInLine(text)) ??
      (i === at - 1 ? trailingName(text) : null);
    if (!name) {
      if (found.length > 0) break;
      isPastStory ||= line.mark !== 'bullet';
      continue;
    }
    const isTelling = soundsLikePlace(name) && !isGeneric(name) && !isDescription(name);
    if (isTelling || line.mark === 'number' || HANDLE.test(text)) return name;
    if (!isPastStory || /^[【『「]/.test(text)) found.push(name);
  }
  const likely = found.filter((name) => !isGeneric(name) && !soundsLikeDish(name) && !isDescription(name));
  // A Japanese name is often followed by its romanisation.
  const original = lines[at]?.address && isEastAsian(likely[1] ?? '') && likely[1]?.includes(' ') ? likely[1] : null;
  return original ?? likely[0] ?? found[0] ?? null;
}

function nameBelow(lines: Line[], at: number): string | null {
  const below = lines[at + 1];
  const name = below && !below.field && !below.address ? nameInLine(below.text) : null;
  return name && !isGeneric(name) && !/\d(?:F|階)/.test(name) ? name : null;
}

/** A pin that holds only an area may sit by the name, or by any remark at all, so the name must look like one. */
function nameBesideArea(lines: Line[], at: number): string | null {
  const looksNamed = (name: string | null, line?: Line): boolean =>
    name !== null &&
    (soundsLikePlace(name) || PROPER_NAME.test(name) || (line?.mark === 'bullet' && !isDescription(name)));
  const [above, below] = [lines[at - 1]?.text ? nameAbove(lines, at) : null, nameBelow(lines, at)];
  if (looksNamed(above, lines[at - 1])) return above;
  return lines[at + 1]?.mark && (soundsLikePlace(below ?? '') || PROPER_NAME.test(below ?? '')) ? below : null;
}

/** A block with no address: a name over opening hours or directions, under a heading, or over a map's link. */
export function unaddressedName(lines: Line[]): string | null {
  for (const [i, line] of lines.entries()) {
    const isLink = MAP_LINK.test(line.text);
    const isTight = Boolean(lines[i - 1]?.text);
    const hasHours = line.field === 'detail' && /\d[:時]|定休|[ap]m\b/.test(line.text);
    let name: string | null = null;
    if (line.field === 'heading') name = nameBelow(lines, i);
    else if (line.mark === 'pin' && !line.field && !isLink) name = nameBesideArea(lines, i);
    else if (isLink) name = nameInLine(line.text) ?? nameAbove(lines, i);
    else if (isTight && (hasHours || line.field === 'access' || line.field === 'area')) name = nameAbove(lines, i);
    if (name && (isLink || (!isGeneric(name) && !soundsLikeDish(name)))) return name;
  }
  return null;
}

/** The places that a post sets out in blocks, each name with the address that follows it. */
export function readBlocks(lines: Line[]): Block[] {
  const places: Block[] = [];
  const hasNameLabel = lines.some((line) => line.field === 'name' && line.text);
  let last: { place: Block; at: number; labelled: boolean } | undefined;
  for (const [at, line] of lines.entries()) {
    const address = line.address?.text ?? null;
    const labelled = line.field === 'name';
    const stated = hasNameLabel && !labelled && !address ? null : statedName(line);
    if (!address && !stated) continue;
    const isNear = last && at - last.at <= (last.labelled ? 2 : 1) * BLOCK_LINES;
    if (last && isNear && address && !last.place.address && (!stated || at - last.at === 1 || last.labelled)) {
      last.place.address = address;
    } else if (
      last &&
      isNear &&
      stated &&
      !address &&
      (!last.place.shopName || (!last.place.isStated && at - last.at === 1))
    ) {
      Object.assign(last.place, { shopName: stated, isStated: true });
    } else {
      const shopName = stated ?? nameAbove(lines, at);
      const isSetApart = [1, 2, 3].some(
        (up) => shopName && lines[at - up]?.text.includes(shopName) && at > up && !lines[at - up - 1]?.text,
      );
      const place = { shopName, address, isStated: stated !== null, isSetApart };
      if (!place.shopName && (line.mark === 'pin' || !lines[at - 1]?.text) && !lines[at + 2]?.address) {
        const below = nameBelow(lines, at);
        place.shopName =
          below && (soundsLikePlace(below) || (lines[at + 1]?.mark && !isDescription(below))) ? below : null;
      }
      places.push(place);
      last = { place, at, labelled };
    }
  }
  return distinct(places);
}
