import type { Entry } from '../entry';

export interface Writer {
  extension: string;
  mimeType: string;
  holds(entry: Entry): boolean;
  head(name: string): string;
  entry(entry: Entry, index: number): string;
  foot: string;
}
