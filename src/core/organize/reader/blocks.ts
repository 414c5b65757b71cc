import { isArea } from './areas';
import type { Line } from './lines';
import { HANDLE, isDescription, isGeneric, nameInLine, nameKey, soundsLikeDish, soundsLikePlace } from './names';
import { mentionedIn } from './prose';

export interface Place {
  shopName: string | null;
  address: string | null;
}

export interface Block extends Place {
  /** Whether a label, a pin or the address's own line gives the name. Otherwise it is a line above the address. */
  isStated: boolean;
  /** Whether the name opens a paragraph of its own. */
  isSetApart: boolean;
}

const BLOCK_LINES = 8;
const LINES_OF_ASIDE = 4;
const ELSEWHERE =
  /姉妹店|系列店|他店舗|ファンレター|プレゼント.{0,8}(?:宛|送)|宛先|送り先|送付先|運営会社|本社|事務所|販売元|製造[者元]|返品|旧住所|旧店舗|移転前|営業を終了|閉店(?:し|いた)|returns? (?:to|address|dept)|head ?(?:office|quarters)|warehouse address|fan ?mail|p\.? ?o\.? box|send (?:me )?(?:mail|letters)|mailing address|registered office|sister (?:restaurant|shop|site)/i;
const MAP_LINK =
  /maps\.app\.goo\.gl|goo\.gl\/maps|google\.[a-z.]{2,6}\/maps|maps\.apple|tabelog\.com|naver\.me|kko\.(?:to|kakao)|retty\.me|hotpepper\.jp|gnavi\.co|yelp\.(?:to|com)/;

/** Drops the lines about a sister branch, an office or where to send fan mail. */
export function withoutAsides(lines: Line[]): Line[] {
  let remaining = 0;
  return lines.flatMap((line) => {
    const aside = line.address || line.text.length < 40 ? ELSEWHERE.exec(line.text) : null;
    if (line.address && aside && remaining <= 0) {
      const isAfterthought = aside.index > line.address.before.length && !/終了|閉店/.test(aside[0]);
      return isAfterthought ? line : { ...line, text: '', address: null };
    }
    if (line.field === 'aside' || (aside && !line.text.includes('。'))) {
      remaining = line.address ? 0 : LINES_OF_ASIDE;
      return [];
    }
    const opensBlock = line.mark === 'pin' && remaining < LINES_OF_ASIDE - 1;
    if (!line.text || opensBlock || line.field === 'name' || line.field === 'heading') remaining = 0;
    return remaining-- > 0 ? [] : line;
  });
}

function pinnedName({ text }: Line): string | null {
  const name = nameInLine(text) ?? mentionedIn(`📍${text}`);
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
    .replace(/^.*(?:[。!?]|[a-z]{3}\. )/, '');
  const name = /(?:^| )[a-z]+ [a-z]+ \(?$|[はをがでたる]、?$/.test(words) ? null : nameInLine(words);
  const isProse = /(?: at |[。.!] ?)$/.test(before);
  return name && !isGeneric(name) && !isDescription(name) && (!isProse || soundsLikePlace(name)) ? name : null;
}

/** The name that a line states outright: after a label or a pin, or ahead of an address. */
function statedName(line: Line): string | null {
  if (line.address) return nameAhead(line.address.before);
  if (line.field === 'name') return nameInLine(line.text);
  const isPinned = line.field === 'location' || (line.mark === 'pin' && !line.field);
  return isPinned ? pinnedName(line) : null;
}

/** The name that heads the block of details around a line. */
function nameAbove(lines: Line[], at: number): string | null {
  const found: string[] = [];
  let gaps = 0;
  for (let i = at - 1; i >= Math.max(0, at - BLOCK_LINES) && found.length < 4; i--) {
    const line = lines[i];
    if (!line || line.address || line.field === 'heading') break;
    if (!line.text && (found.length > 0 || ++gaps > 1)) break;
    if (!line.text || line.field || /^(?:[@(¥$£€]|http|#.*#|[\d.,~/ -]+円?$)/.test(line.text) || isArea(line.text))
      continue;
    const name = line.text.length > 70 || /[a-z]{3}\. |。./.test(line.text) ? null : nameInLine(line.text);
    if (!name) {
      if (line.mark === 'bullet' || lines[i - 1]?.mark === 'number' || /^[【『「]/.test(lines[i - 1]?.text ?? ''))
        continue;
      break;
    }
    if (line.mark === 'number' || HANDLE.test(line.text)) return name;
    if (line.mark !== 'bullet' || !soundsLikeDish(name) || found.length === 0) found.push(name);
    if (soundsLikePlace(name) && !isGeneric(name) && !isDescription(name)) return name;
  }
  return found.find((name) => !isGeneric(name) && !soundsLikeDish(name) && !isDescription(name)) ?? found[0] ?? null;
}

function nameBelow(lines: Line[], at: number): string | null {
  const below = lines[at + 1];
  const name = below && !below.field && !below.address ? nameInLine(below.text) : null;
  return name && !isGeneric(name) && !/\d(?:F|階)/.test(name) ? name : null;
}

/** A block with no address: a name over opening hours or directions, under a heading, or over a map's link. */
export function unaddressedName(lines: Line[]): string | null {
  for (const [i, line] of lines.entries()) {
    const isLink = MAP_LINK.test(line.text);
    const isTight = Boolean(lines[i - 1]?.text);
    const hasHours = line.field === 'detail' && /\d[:時]|定休|[ap]m\b/.test(line.text);
    let name: string | null = null;
    if (line.field === 'heading') name = nameBelow(lines, i);
    else if (isLink) name = nameInLine(line.text) ?? nameAbove(lines, i);
    else if (isTight && (hasHours || line.field === 'access' || line.field === 'area' || line.mark === 'pin')) {
      name = nameAbove(lines, i);
    }
    if (name && (isLink || (!isGeneric(name) && !soundsLikeDish(name)))) return name;
  }
  return null;
}

export function isSameName(a: string, b: string): boolean {
  const [x, y] = [nameKey(a), nameKey(b)];
  return x.includes(y) || y.includes(x);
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
      if (!place.shopName && line.mark === 'pin' && !lines[at + 2]?.address) {
        const below = nameBelow(lines, at);
        place.shopName = below && soundsLikePlace(below) ? below : null;
      }
      places.push(place);
      last = { place, at, labelled };
    }
  }
  return distinct(places);
}

/** A place that is named twice is one place. Branches of one shop differ by their addresses. */
export function distinct<Named extends Place>(places: Named[]): Named[] {
  const kept: Named[] = [];
  for (const place of places) {
    const twin = kept.find((other) =>
      other.address && place.address
        ? other.address.includes(place.address) || place.address.includes(other.address)
        : !other.shopName || !place.shopName || isSameName(other.shopName, place.shopName),
    );
    if (twin)
      Object.assign(twin, { shopName: twin.shopName ?? place.shopName, address: twin.address ?? place.address });
    else kept.push({ ...place });
  }
  return kept;
}
