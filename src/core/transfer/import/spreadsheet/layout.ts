import { headingOf, type Column, type Heading } from '../columns';
import { exampleOf } from '../intake';
import type { ImportProblem } from '../reading';
import { firstRows, type Row } from './rows';

export interface Layout {
  format: 'takeout' | 'pocket' | 'raindrop' | 'spreadsheet';
  delimiter: string;
  /** The header's line, or 0 if there is none. */
  line: number;
  headings: Heading[];
}

/** A tab comes first, so that a single column is not split at the commas in it. */
const DELIMITERS = ['\t', ',', ';', '|'];
const LOCATING: (Column | undefined)[] = ['url', 'address', 'city', 'location', 'coordinates', 'lat'];
const TAKEOUT = ['title', 'note', 'url', 'tags', 'comment'].map(headingOf);

const isLink = (cell: string): boolean => /^https?:\/\/\S+$/i.test(cell);
const knownIn = ({ headings }: Layout): number => headings.filter((heading) => heading.column).length;

function layoutOf({ line, cells }: Row, delimiter: string): Layout {
  const headings = cells.map(headingOf);
  const has = (...labels: string[]): boolean => labels.every((label) => cells.includes(label));
  const ignoring = (...labels: string[]): Heading[] =>
    headings.map((heading) => (labels.includes(heading.label) ? { ...heading, column: 'ignored' } : heading));
  if (has('url', 'time_added')) return { format: 'pocket', delimiter, line, headings: ignoring('status') };
  if (has('url', 'folder', 'excerpt')) return { format: 'raindrop', delimiter, line, headings: ignoring('favorite') };
  // Takeout translates every heading but the third.
  const isTakeout =
    cells[2] === 'URL' &&
    cells.length <= TAKEOUT.length &&
    headings.every(({ column }, index) => !column || column === 'note' || column === TAKEOUT[index]?.column);
  if (!isTakeout) return { format: 'spreadsheet', delimiter, line, headings };
  const translated = headings.map((heading, index) => (heading.column ? heading : (TAKEOUT[index] ?? heading)));
  return { format: 'takeout', delimiter, line, headings: translated };
}

/** The row above the data that names the most columns, under the separator that finds it. */
export function findHeader(text: string): Layout | undefined {
  let best: Layout | undefined;
  for (const delimiter of DELIMITERS) {
    for (const row of firstRows(text, delimiter)) {
      if (row.cells.some(isLink)) break;
      const layout = layoutOf(row, delimiter);
      const locates = layout.headings.some(({ column }) => LOCATING.includes(column));
      if (locates && (!best || knownIn(layout) > knownIn(best))) best = layout;
    }
  }
  return best;
}

/** Rows of one width with no header: links beside their titles, or else a table whose columns cannot be told. */
export function guessLayout(text: string): Layout | ImportProblem | undefined {
  for (const delimiter of DELIMITERS) {
    const rows = firstRows(text, delimiter);
    const [first] = rows;
    if (
      !first ||
      rows.length < 2 ||
      rows.some(({ cells }) => cells.length < 2 || cells.length !== first.cells.length)
    ) {
      continue;
    }
    const links = first.cells.findIndex((_, index) => rows.every(({ cells }) => isLink(cells[index] ?? '')));
    if (links < 0) {
      if (/https?:\/\//i.test(text)) continue;
      return { problem: 'no-header', line: first.line, value: exampleOf(first.cells.join(delimiter)) };
    }
    // A map link has commas of its own, before a number.
    if (delimiter !== '\t' && rows.every(({ cells }) => /^[+-]?\d/.test(cells[links + 1] ?? ''))) continue;
    const titles = first.cells.findIndex((cell, index) => index !== links && /\p{L}/u.test(cell));
    const headings = first.cells.map((_, index) =>
      headingOf(index === links ? 'url' : index === titles ? 'title' : ''),
    );
    return { format: 'spreadsheet', delimiter, line: 0, headings };
  }
  return undefined;
}
