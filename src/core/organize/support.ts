/** A model may tidy what a post says, but a name or address that it made up would become a wrong pin. */
import { fold } from '../text/fold';
import type { OrganizeReply, OrganizeRequest, ReplyPlace } from './contract';

/** A number, a word of an alphabet that spaces its words, or one character of any other script. */
const WORD = /\d+|[a-z\u00df-\u00f6\u00f8-\u052f]+|[\p{L}\p{M}]/gu;
const HANDLE = /[@#][\w.]{1,60}/g;
/** Shorter names turn up inside handles by chance. */
const SHORTEST_IN_HANDLE = 4;

/** Spellings that mean the same. A word mapped to nothing may come and go. */
const SPELLINGS = new Map(
  'the: and: street:st saint:st avenue:ave av:ave road:rd boulevard:blvd bd:blvd drive:dr lane:ln place:pl square:sq highway:hwy mount:mt north:n south:s east:e west:w suite:ste building:bldg floor:f fl:f 階:f station:sta stn:sta ゖ:け'
    .split(' ')
    .map((pair) => pair.split(':') as [string, string]),
);

const KANJI_DIGITS = '一二三四五六七八九';
const KANJI_NUMBER = /([二三四五六七八九]?十)?([一二三四五六七八九])?(?=丁目|番|号|条)/g;
const NUMBER_JOINT = /(\d) ?(?:[-‐-―−ーの]|丁目|番地?|-? ?chome[ -]?)[ -]?(?=\d)/g;
const NUMBER_END = /(\d)(?:丁目|番地?|号|[ -]?chome|(?:st|nd|rd|th)\b)/g;
const NUMBERS = /\d+(?:-\d+)*/g;
/** Japanese; five digits after a state or before a town; British. */
const POSTCODE =
  /(〒 ?\d{3}-?\d{4}|\b\d{3}-\d{4}\b|\b\d{5}(?:-\d{4})?\b(?= *(?:,|$))|(?<=, ?)\d{5}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b)/;
const JAPANESE_AREA = /^[一-龠]{2,3}?[都道府県]|[ぁ-ヶ一-龠]{1,5}?[市区郡]|.+/g;
const AREA_KIND = /[都道府県市区郡]$|[- ](?:ku|shi|ken|city|ward|prefecture)$/;
const WIDEST_FIRST = /[ぁ-ヶ一-龠가-힣]/;
const BRANCH = /(?:店|branch)$/;
const MOST_BRANCH_WORDS = 3;

const digit = (kanji: string | undefined): number => (kanji ? KANJI_DIGITS.indexOf(kanji) + 1 : 0);

/** Folded, with 二丁目3番1号, ２ー３ー１ and 2-chome 3-1 all written 2-3-1, and 〒150-0001 as 1500001. */
function plain(text: string): string {
  return fold(text)
    .replace(KANJI_NUMBER, (all, tens?: string, ones?: string) =>
      all ? String((tens ? digit(tens[0]) || 1 : 0) * 10 + digit(ones)) : '',
    )
    .replace(/stra(?:ß|ss)e\b/g, 'str')
    .replace(NUMBER_JOINT, '$1-')
    .replace(NUMBER_END, '$1 ')
    .replace(/\b(\d{3})-(\d{4})\b/g, '$1$2');
}

const words = (plainText: string): string[] =>
  (plainText.match(WORD) ?? []).map((word) => SPELLINGS.get(word) ?? word).filter(Boolean);

interface Post {
  /** Whether the post has these letters in a row, as whole words, however they are spaced and punctuated. */
  says(plainPhrase: string): boolean;
  /** Whether a number in the post is this one, or begins with it as 2-3-1 begins with 2-3. */
  numbers(number: string): boolean;
}

function readPost({ title, description, note }: OrganizeRequest): Post {
  const text = plain([title, description, note].join('\n'));
  const handles = (text.match(HANDLE) ?? []).map((handle) => handle.replace(/[_.]/g, '')).join(' ');
  const numbers = text.match(NUMBERS) ?? [];
  const edges = new Set([0]);
  let letters = '';
  for (const word of words(text)) edges.add((letters += word).length);

  return {
    says(phrase) {
      const wanted = words(phrase).join('');
      if (wanted === '') return false;
      for (let at = letters.indexOf(wanted); at >= 0; at = letters.indexOf(wanted, at + 1)) {
        if (edges.has(at) && edges.has(at + wanted.length)) return true;
      }
      const asHandle = (phrase.match(WORD) ?? []).join('');
      return asHandle.length >= SHORTEST_IN_HANDLE && handles.includes(asHandle);
    },
    numbers: (number) => numbers.some((found) => `${found}-`.startsWith(`${number}-`)),
  };
}

/** A name stands in the post in one piece, though its branch or its bracketed reading may stand elsewhere. */
function hasName(post: Post, name: string): boolean {
  const text = plain(name);
  if (post.says(text)) return true;
  const pieces = text.split(/[()]/).filter((piece) => piece.trim() !== '');
  if (pieces.length > 1) return pieces.every((piece) => post.says(piece));

  const isBranch = BRANCH.test(text);
  const parts = text.replace(BRANCH, '').trim().split(' ');
  // One word and a place, as in "Coffee Shibuya", can be put together from any post.
  const shortestBrand = Math.max(isBranch ? 1 : 2, parts.length - MOST_BRANCH_WORDS);
  return parts.some(
    (_, cut) =>
      cut >= shortestBrand && post.says(parts.slice(0, cut).join(' ')) && post.says(parts.slice(cut).join(' ')),
  );
}

/** A street and its number stand together in the post. A Japanese block number may come before or after. */
function hasAddressPart(post: Post, part: string): boolean {
  const text = plain(part).trim();
  const numbers = text.match(NUMBERS) ?? [];
  if (!numbers.every((number) => post.numbers(number))) return false;
  const block = numbers.find((number) => number.includes('-')) ?? '';
  const street = text.replace(block, '');
  return [text, text.replace(AREA_KIND, ''), `${block} ${street}`, `${street} ${block}`].some((spelling) =>
    post.says(spelling),
  );
}

/**
 * The street and its numbers must be in the post. A wider area or postcode that the model added is taken out again:
 * it is usually right, but the same street is found in many towns.
 */
function supportedAddress(post: Post, address: string): string | null {
  const text = address.normalize('NFKC');
  const widestFirst = WIDEST_FIRST.test(text);
  const parts = text
    .split(POSTCODE)
    .flatMap((piece) => piece.split(widestFirst && !POSTCODE.test(piece) ? /([,、 ]+)/ : /(, *)/))
    .flatMap((piece) => piece.match(JAPANESE_AREA) ?? []);
  const isGap = (part: string): boolean => /^[,、 ]*$/.test(part);
  const named = parts.filter((part) => !isGap(part) && !POSTCODE.test(part));
  const narrowest = named.at(widestFirst ? -1 : 0);
  const added = parts.filter((part) => !isGap(part) && !hasAddressPart(post, part));

  if (narrowest === undefined) return null;
  if (added.length === 0) return address;
  if (added.some((part) => part === narrowest || (named.includes(part) && /\d/.test(plain(part))))) return null;
  const rest = parts
    .filter((part) => !added.includes(part))
    .join('')
    .replace(/ ?,[, ]*/g, ', ')
    .replace(/^[,、 ]+|[,、 ]+$/g, '');
  // What is left may read in the other order, and so have another narrowest part.
  return supportedAddress(post, rest);
}

/** The reply without the names and addresses that the request's text does not support. */
export function dropUnsupported(reply: OrganizeReply, request: OrganizeRequest): OrganizeReply {
  const post = readPost(request);
  const [first, ...places] = [reply, ...reply.places]
    .map(({ shopName, address }): ReplyPlace => ({
      shopName: shopName !== null && hasName(post, shopName) ? shopName : null,
      address: address === null ? null : supportedAddress(post, address),
    }))
    .filter(({ shopName, address }) => shopName !== null || address !== null);
  return { ...reply, shopName: null, address: null, ...first, places };
}
