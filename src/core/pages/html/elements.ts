import { decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';
import type { Source } from './source';

export type Attributes = Record<string, string | undefined>;

const TAG_PART = /=\s{0,9}(?:"[^"]*"|'[^']*')|>/g;
const ATTRIBUTE = /([^\s"'>/=]+)(?:\s{0,9}=\s{0,9}(?:"([^"]*)"|'([^']*)'|([^\s>]*)))?/g;
const ELEMENT_START = /<([a-z][a-z\d]*)/iy;
const LONGEST_TEXT = 5_000;

/** Where the tag that starts at `from` ends. A `>` inside a quoted value does not end it. */
export function tagEnd(raw: string, from: number): number {
  TAG_PART.lastIndex = from;
  for (let part = TAG_PART.exec(raw); part; part = TAG_PART.exec(raw)) {
    if (part[0] === '>') return TAG_PART.lastIndex;
  }
  return raw.length;
}

/** Where the next closing tag of that lower-case name starts, or the end of the page. */
export function closingTag(raw: string, name: string, from: number): number {
  const initial = name.charCodeAt(0);
  for (let at = raw.indexOf('</', from); at >= 0; at = raw.indexOf('</', at + 2)) {
    const alike = (raw.charCodeAt(at + 2) | 0x20) === initial;
    if (alike && raw.slice(at + 2, at + 2 + name.length).toLowerCase() === name) return at;
  }
  return raw.length;
}

/** The attributes of one opening tag. A parser made for each tag would cost more than the rest of the page. */
export function attributesOf(tag: string): Attributes {
  const attributes: Attributes = {};
  ATTRIBUTE.lastIndex = 0;
  for (let found = ATTRIBUTE.exec(tag); found; found = ATTRIBUTE.exec(tag)) {
    const value = found[2] ?? found[3] ?? found[4] ?? '';
    attributes[found[1]?.toLowerCase() ?? ''] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
  }
  return attributes;
}

/** The attributes of the tag that starts at `from`; none if it is longer than `longest`. */
export function attributesAt(source: Source, from: number, longest: number): Attributes {
  const length = tagEnd(source.raw.slice(from, from + longest), 0);
  return length < longest ? attributesOf(source.text(from, from + length)) : {};
}

/** What a reader sees of a piece of markup, with its line breaks. */
export function plainText(html: string): string {
  let text = '';
  new Parser({
    ontext: (piece) => (text += piece),
    onopentagname: (name) => (text += name === 'br' ? '\n' : ''),
  }).end(html);
  return text.trim();
}

/** Where the first tag that contains `mark` starts, or -1. */
export function tagWith({ raw }: Source, mark: string): number {
  const at = raw.indexOf(mark);
  return at < 0 ? -1 : raw.lastIndexOf('<', at);
}

/** The text of the first element whose opening tag contains `mark`, or ''. */
export function textOfElement(source: Source, mark: string): string {
  const from = tagWith(source, mark);
  ELEMENT_START.lastIndex = from;
  const name = from < 0 ? undefined : ELEMENT_START.exec(source.raw)?.[1];
  if (!name) return '';
  return plainText(source.text(from, Math.min(closingTag(source.raw, name.toLowerCase(), from), from + LONGEST_TEXT)));
}
