import type { Entry } from '../entry';
import { bookmarks } from './bookmarks';
import { csv } from './csv';
import { geojson } from './geojson';
import { gpx } from './gpx';
import { kml } from './kml';
import type { Writer } from './writer';

const WRITERS = { kml, gpx, geojson, csv, bookmarks };
const ENTRIES_PER_PIECE = 100;

export type ExportFormat = keyof typeof WRITERS;

export interface ExportFile {
  extension: string;
  mimeType: string;
  /** How many entries the format cannot hold. */
  leftOut: number;
  /** The text, to be stored as UTF-8. Each piece is made when it is asked for, in a few milliseconds. */
  pieces: Iterable<string>;
}

function* piecesOf(writer: Writer, name: string, entries: Entry[]): Generator<string> {
  yield writer.head(name);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_PIECE) {
    const some = entries.slice(start, start + ENTRIES_PER_PIECE);
    yield some.map((entry, index) => writer.entry(entry, start + index)).join('');
  }
  yield writer.foot;
}

export function writeExport(format: ExportFormat, name: string, entries: Entry[]): ExportFile {
  const writer = WRITERS[format];
  const held = entries.filter((entry) => writer.holds(entry));
  return {
    extension: writer.extension,
    mimeType: writer.mimeType,
    leftOut: entries.length - held.length,
    pieces: { [Symbol.iterator]: () => piecesOf(writer, name, held) },
  };
}
