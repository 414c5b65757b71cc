import { isArea } from './areas';
import { MAP_LINK } from './blocks';
import type { Line } from './lines';
import { HANDLE, isGeneric, nameInLine, nameOrHandle, soundsLikePlace } from './names';
import { distinct, type Place } from './place';
import { mentionedIn } from './prose';

interface List {
  kind: string;
  places: Place[];
  /** Whether every line of the list reads as a name. */
  isAllNames: boolean;
  /** Whether its entries say where they are, as dishes and tips do not. */
  isLocated: boolean;
}

const MAX_ENTRIES = 30;

/** What an itinerary says is done at a stop. */
const ERRAND =
  /^[A-Za-z -]{3,20} at (?=[A-Z])|(?<=..)(?:で|にて|を|へ|に到着)(?:[^ぁ-ん].*|お.+|ひと.+)?$| (?:for|to) [a-z].*/;

/** A part of a video or of a day that is not a stop. */
const CHAPTER =
  /^(?:intro(?:duction)?|outro|opening|ending|final|recap|summary|conclusion|verdict|overview|arriv(?:al|ing)|getting|how|what|where|why|when|our|my|is it|check(?:ing)?[- ](?:in|out)|room tour|budget|costs?|prices?|tips)\b|^(?:オープニング|エンディング|はじめに|まとめ|おまけ|出発|到着|移動|集合|解散|帰宅|起床|就寝)/i;

/** The kind of list that a line could be an entry of. */
function listOf({ text, mark, bullet, field, address }: Line, above?: Line, below?: Line): string | null {
  if (!text) return null;
  if (mark === 'number' || mark === 'time') return mark;
  if (field || (address && !address.before)) return null;
  if (mark) return /^[☀-⛿\ud800-\udfff]/.test(bullet) && mark === 'bullet' ? 'emoji' : bullet;
  if (/^[【『「《[]/.test(text)) return text.charAt(0);
  if (HANDLE.test(text)) return 'handle';
  if (/^[^.!?。]{1,40}(?: [-–—] |: ?|\(| ?[|/→] ?)./.test(text)) return 'remark';
  return above?.text === '' && below?.text && /^[^.!?。、]{2,30}$/.test(text) ? 'paragraph' : null;
}

function entryName({ text, address, mark }: Line): string | null {
  const words = (address?.before ?? text).replace(
    /^\d{1,2}(?:[軒件]目|位)|^(?:(?:[Ff]or|[Bb]est|[Ii]f) [^:→]{2,30}|\w+(?: [a-z]+){1,3}(?=: [A-Z])|[左右上下]|ランチ|ディナー|おやつ|朝食?|昼食?|夜|夕食|カフェ|宿|[A-Za-z]+(?<=fast|unch|inner|offee|rinks|essert)) ?[:→] ?/,
    '',
  );
  const name =
    nameOrHandle(words.replace(mark === 'time' ? ERRAND : / (?:for|if|when) [a-z].*/, '')) ?? mentionedIn(words);
  return name && (words.includes(`@${name}`) || !isGeneric(name) || soundsLikePlace(name)) ? name : null;
}

function entriesOf(lines: Line[], starts: number[]): Place[] {
  return starts.flatMap((at, i) => {
    const section = lines.slice(at, Math.min(starts[i + 1] ?? Infinity, at + 8));
    const [head, below] = section;
    const labelled = section.find(
      (line) => line.field === 'name' || (line.mark === 'pin' && !line.address && !line.field),
    );
    const shopName =
      (labelled?.field === 'name' ? nameInLine(labelled.text) : null) ??
      (head && entryName(head)) ??
      (labelled && entryName(labelled)) ??
      (head?.mark === 'number' && below && !below.field ? entryName(below) : null);
    return shopName ? [{ shopName, address: section.find((line) => line.address)?.address?.text ?? null }] : [];
  });
}

/** Every run of lines that are set off alike, read as places. `isHeading` picks out lines that only announce one. */
export function listsOf(lines: Line[], isHeading: (text: string) => boolean): List[] {
  const starts = new Map<string, number[]>();
  for (const [at, line] of lines.entries()) {
    const kind = listOf(line, lines[at - 1], lines[at + 1]);
    if (!kind || (kind === 'time' && CHAPTER.test(line.text)) || (line.mark !== 'number' && isHeading(line.text)))
      continue;
    const list = starts.get(kind) ?? [];
    if (list.length < MAX_ENTRIES) starts.set(kind, [...list, at]);
  }
  return [...starts].flatMap(([kind, at]) => {
    const places = at.length > 1 ? distinct(entriesOf(lines, at)) : [];
    if (places.length < 2) return [];
    const areas = at.filter(
      (i) =>
        lines[i + 1]?.field === 'access' ||
        MAP_LINK.test(lines[i + 1]?.text ?? '') ||
        lines[i]?.text
          .split(/ ?[(),/|@] ?| [-–—] /)
          .slice(1)
          .some(isArea),
    );
    const isLocated =
      places.filter((place) => place.address).length > 1 || (areas.length > 1 && areas.length >= at.length / 2);
    return { kind, places, isAllNames: places.length === at.length, isLocated };
  });
}
