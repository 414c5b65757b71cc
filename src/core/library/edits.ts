import { pointOf } from '../links/map/coordinates';
import { LIMITS, type Day, type Pin } from '../model';
import { Refusal } from '../refusal';
import { checkedDay, withinLimit } from '../text/checked';
import { oneLine } from '../text/tidy';
import { withPin, withTexts } from './fields';
import type { Item } from './item';

/** What the user changed. A field that is left out stays as it is. */
export interface ItemEdits {
  title?: string;
  shopName?: string;
  address?: string;
  description?: string;
  note?: string;
  genreId?: string | null;
  eventDate?: Day | null;
  toVisit?: boolean;
  tags?: string[];
  pin?: Pin | null;
}

/** Applies every edit but the tags, which are rows of their own. */
export function withEdits(item: Item, edits: ItemEdits): Item {
  const { note = item.note, genreId = item.genreId, eventDate = item.eventDate, toVisit = item.toVisit, pin } = edits;
  const typed = (field: 'title' | 'shopName' | 'address'): string | undefined =>
    edits[field] && withinLimit(oneLine(edits[field]), LIMITS[field]);
  const texts = {
    title: typed('title'),
    shopName: typed('shopName'),
    address: typed('address'),
    description: edits.description && withinLimit(edits.description.trim(), LIMITS.description),
  };
  if (pin && !pointOf(pin.lat, pin.lng)) throw new Refusal({ code: 'badPoint' });

  return {
    ...withPin(withTexts(item, texts, 'user'), pin, 'user'),
    note: withinLimit(note, LIMITS.note),
    genreId,
    eventDate: checkedDay(eventDate),
    toVisit,
    edited: true,
  };
}
