import type { Entry } from '../entry';
import { guardFormula, quoted } from '../own-files';
import { FIELD_NAMES, fieldOf, type Field } from './fields';
import type { Writer } from './writer';

/** Without it Excel reads the file in the system's legacy encoding, and garbles Japanese. */
const BYTE_ORDER_MARK = '\ufeff';

function cell(entry: Entry, field: Field): string {
  const value = fieldOf(entry, field);
  const isNumber = field === 'latitude' || field === 'longitude';
  return isNumber || value === '' ? value : quoted(guardFormula(value));
}

export const csv: Writer = {
  extension: 'csv',
  mimeType: 'text/csv',
  holds: () => true,
  head: () => `${BYTE_ORDER_MARK}${FIELD_NAMES.join(',')}\r\n`,
  entry: (entry) => `${FIELD_NAMES.map((field) => cell(entry, field)).join(',')}\r\n`,
  foot: '',
};
