import type { Entry } from '../entry';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  /** A loose file, or one that is needed from a zip. */
  fileBytes: 128 * MEGABYTE,
  /** Takeout's largest archive is 50 GB. */
  zipBytes: 64 * 1024 * MEGABYTE,
  /** Everything that is unpacked from a zip. */
  unpackedBytes: 256 * MEGABYTE,
  filesInZip: 500_000,
  /** A KMZ in a Takeout zip, zipped once more. */
  zipDepth: 3,
  /** Rows, repeated and skipped ones included. */
  entries: 200_000,
  /** Of elements, folders and objects. */
  depth: 200,
} as const;

export interface ImportFile {
  name: string;
  size: number;
  /** The largest file that this device can read, where it has such a limit. */
  mostBytes?: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type ImportFormat =
  | 'takeout'
  | 'kml'
  | 'gpx'
  | 'geojson'
  | 'bookmarks'
  | 'pocket'
  | 'raindrop'
  | 'instagram'
  | 'tiktok'
  | 'spreadsheet'
  | 'links';

export type SkipReason =
  /** Merged into an earlier entry of the same file. */
  | 'repeated'
  /** A line, area, route or track. */
  | 'not-a-point'
  /** A point with no name, address or link. */
  | 'unnamed'
  | 'no-link-or-place'
  | 'not-a-web-link'
  | 'link-too-long'
  | 'bad-coordinates'
  /** A KML's reference to a map that is kept online. */
  | 'online-map';

export interface Tally {
  count: number;
  /** The first few, shortened. */
  examples: string[];
}

export type LimitedField = 'title' | 'note' | 'description' | 'shopName' | 'address' | 'genre' | 'tag' | 'list';

export interface OverLimit extends Tally {
  field: LimitedField;
  limit: number;
  /** How many of them are not whole in the entry's description either. */
  lost: number;
}

export interface ImportReading {
  /** Of a zip with several, the one that gave the most rows. */
  format: ImportFormat;
  entries: Entry[];
  skipped: (Tally & { reason: SkipReason })[];
  overLimit: OverLimit[];
}

type Cause =
  /** `limit` is the value in `IMPORT_LIMITS` that was passed. */
  | { problem: 'too-large' | 'too-large-unpacked' | 'too-many-files' | 'too-many-entries' | 'too-deep'; limit: number }
  | { problem: 'damaged'; line?: number }
  | {
      problem:
        | 'empty'
        | 'unreadable'
        | 'unknown-kind'
        /** Not UTF-8, UTF-16 with a byte order mark, Shift_JIS or an encoding that the file declares. */
        | 'unknown-encoding'
        | 'encrypted'
        /** A zip packed by a method other than Deflate. */
        | 'unknown-compression'
        /** An Excel, Numbers or OpenDocument file, which needs saving as CSV. */
        | 'workbook'
        /** XML that declares entities of its own. */
        | 'xml-entities'
        | 'online-map-only'
        /** The app's own backup, which is restored, not imported. */
        | 'backup'
        | 'not-a-backup'
        | 'newer-backup';
    }
  | {
      problem:
        /** Two columns have the heading `value`, and disagree. */
        | 'ambiguous-column'
        /** `value` can be read day first or month first. */
        | 'ambiguous-date'
        /** The row has more cells than the header, from `value` on, so its columns may have shifted. */
        | 'uneven-row'
        /** A table whose first row, `value`, names no link, address or coordinate column. */
        | 'no-header';
      line: number;
      value: string;
    };

/** `inFile` is the path in a zip, for showing only. */
export type ImportProblem = Cause & { inFile?: string };

/** Carries a problem up to `orProblem`, which returns it as a value. */
export class Refusal extends Error {
  readonly reason: ImportProblem;

  constructor(reason: ImportProblem) {
    super(reason.problem);
    this.reason = reason;
  }
}

export async function orProblem<T>(read: () => Promise<T>): Promise<T | ImportProblem> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}

/** Says in which of a zip's files a problem lay. */
export async function within<T>(path: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof Refusal ? new Refusal({ inFile: path, ...error.reason }) : error;
  }
}

export function refuseIfTooDeep(depth: number): void {
  if (depth > IMPORT_LIMITS.depth) throw new Refusal({ problem: 'too-deep', limit: IMPORT_LIMITS.depth });
}
