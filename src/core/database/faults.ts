import { NewerDatabase } from './migrate';

export type StorageFault = 'newer' | 'damaged' | 'full' | 'failed';

/** Sorts an unexpected error by what the user can do about it. Drivers agree on SQLite's messages, and on nothing else. */
export function faultOf(error: unknown): StorageFault {
  if (error instanceof NewerDatabase) return 'newer';
  const message = String(error);
  if (/malformed|not a database|no such (table|column)|already exists/i.test(message)) return 'damaged';
  return /disk is full|quota|ENOSPC|no space|enough space/i.test(message) ? 'full' : 'failed';
}
