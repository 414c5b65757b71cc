import type { Selectable } from 'kysely';
import { flag, type ItemsTable, type Origin, type PinOrigin } from '../database/schema';
import type { Pin } from '../model';
import { fold } from '../text/fold';

/** The fields that remember who set them. */
export type TracedField = 'title' | 'description' | 'shopName' | 'address';

export type ItemRow = Selectable<ItemsTable>;

type Encoded = 'toVisit' | 'needsGeocoding' | 'edited' | 'origins' | 'imageUrls' | 'lat' | 'lng' | 'pinPrecision';

export interface Item extends Omit<ItemRow, Encoded | 'seq'> {
  toVisit: boolean;
  needsGeocoding: boolean;
  edited: boolean;
  origins: Partial<Record<TracedField, Origin>>;
  imageUrls: string[];
  pin: Pin | null;
  pinOrigin: PinOrigin | null;
}

export const pinOf = ({ lat, lng, pinPrecision }: Pick<ItemRow, 'lat' | 'lng' | 'pinPrecision'>): Pin | null =>
  lat === null || lng === null || pinPrecision === null ? null : { lat, lng, precision: pinPrecision };

export function itemOf({ seq, lat, lng, pinPrecision, ...row }: ItemRow): Item {
  return {
    ...row,
    toVisit: row.toVisit === 1,
    needsGeocoding: row.needsGeocoding === 1,
    edited: row.edited === 1,
    origins: JSON.parse(row.origins) as Item['origins'],
    imageUrls: JSON.parse(row.imageUrls) as string[],
    pin: pinOf({ lat, lng, pinPrecision }),
  };
}

export function rowOf({ pin, ...item }: Item): Omit<ItemRow, 'seq'> {
  return {
    ...item,
    toVisit: flag(item.toVisit),
    needsGeocoding: flag(item.needsGeocoding),
    edited: flag(item.edited),
    origins: JSON.stringify(item.origins),
    imageUrls: JSON.stringify(item.imageUrls),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    pinPrecision: pin?.precision ?? null,
  };
}

export const SEARCHED_FIELDS = ['title', 'shopName', 'address', 'note', 'sharedText', 'description'] as const;

/** Fields are joined by a line break, which no search word holds, so that no match spans two. */
export const searchTextOf = (item: Item): string => fold(SEARCHED_FIELDS.map((field) => item[field] ?? '').join('\n'));
