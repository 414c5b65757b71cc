import type { Pin } from '../model';

/** What a plan needs to know of an item. */
export interface Place {
  title: string;
  shopName: string | null;
  address: string | null;
  pin: Pin | null;
}

export const placeName = ({ shopName, title }: Pick<Place, 'shopName' | 'title'>): string => shopName ?? title;

/** A title alone is often a post's caption, which no map can find. */
export const isFindable = ({ pin, address }: Place): boolean => pin !== null || address !== null;
