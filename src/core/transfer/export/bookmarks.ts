import { linkOf, type Entry } from '../entry';
import { WRAPPER_MARK } from '../own-files';
import { fieldOf, fieldsBeyond } from './fields';
import { escaped } from './markup';
import type { Writer } from './writer';

/** Browsers read this format line by line, so a value stays on one. */
const inLine = (text: string): string => escaped(text).replace(/\r?\n/g, '&#10;');

function bookmark(entry: Entry): string {
  const { title, savedAt, note } = entry;
  const attributes: [string, string][] = [
    ['HREF', linkOf(entry)],
    ['ADD_DATE', savedAt === undefined ? '' : String(Math.floor(savedAt / 1000))],
    ['TAGS', fieldOf(entry, 'tags')],
    ...fieldsBeyond(entry, ['title', 'url', 'tags', 'note']).map(([field, value]): [string, string] => [
      `data-${field}`,
      value,
    ]),
  ];
  const written = attributes.map(([name, value]) => (value ? ` ${name}="${inLine(value)}"` : '')).join('');
  return `<DT><A${written}>${inLine(title)}</A>\n${note ? `<DD>${escaped(note)}\n` : ''}`;
}

export const bookmarks: Writer = {
  extension: 'html',
  mimeType: 'text/html',
  holds: (entry) => Boolean(entry.url ?? entry.pin ?? entry.address),
  head: (name) =>
    '<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">\n' +
    `<TITLE>Bookmarks</TITLE>\n<H1>Bookmarks</H1>\n<DL><p>\n<DT><H3 ID="${WRAPPER_MARK}">${inLine(name)}</H3>\n<DL><p>\n`,
  entry: bookmark,
  foot: '</DL><p>\n</DL><p>\n',
};
