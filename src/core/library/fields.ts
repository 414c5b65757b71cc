/** Who may overwrite what. Every change to an item's texts or pin goes through here. */
import type { Origin, PinOrigin } from '../database/schema';
import { hostOf } from '../links/url';
import { PRECISIONS, type Pin } from '../model';
import type { Item, TracedField } from './item';

const AUTHORITY: Record<Origin, number> = { share: 0, ai: 1, page: 2, import: 3, user: 4 };

export type Texts = Partial<Record<TracedField, string | null>>;

const exactness = (pin: Pin): number => -PRECISIONS.indexOf(pin.precision);

const isSettled = (item: Item): boolean => item.pinOrigin === 'user' || item.pin?.precision === 'exact';

/** A pin found for the old address goes with it, and a new address is looked up unless the pin is settled. */
function afterAddressChange(item: Item, origin: Origin): Item {
  const stale = item.pinOrigin === 'geocoder' || (item.pin === null && origin === 'user');
  const next = stale ? { ...item, pin: null, pinOrigin: null } : item;
  return { ...next, needsGeocoding: next.address !== null && !isSettled(next) };
}

function withText(item: Item, field: TracedField, text: string, origin: Origin): Item {
  if (field === 'title' && !text)
    return { ...item, title: hostOf(item.url), origins: { ...item.origins, title: 'share' } };
  const value = text || (field === 'description' ? '' : null);
  if (value === item[field]) return item;
  const next = { ...item, [field]: value, origins: { ...item.origins, [field]: origin } };
  return field === 'address' ? afterAddressChange(next, origin) : next;
}

/** Sets each given text, unless someone with more authority set it before. Only the user can empty a field. */
export function withTexts(item: Item, texts: Texts, origin: Origin): Item {
  let next = item;
  for (const [field, text] of Object.entries(texts) as [TracedField, string | null | undefined][]) {
    const outranked = AUTHORITY[item.origins[field] ?? 'share'] > AUTHORITY[origin];
    if (text === undefined || outranked || (!text && origin !== 'user')) continue;
    next = withText(next, field, text ?? '', origin);
  }
  return next;
}

/** A pin set or removed by hand is final. Otherwise the more exact pin wins, and on a tie the one already there. */
export function withPin(item: Item, pin: Pin | null | undefined, origin: PinOrigin): Item {
  if (pin === undefined) return item;
  const better = pin !== null && !isSettled(item) && (item.pin === null || exactness(pin) > exactness(item.pin));
  if (origin !== 'user' && !better) return item;
  const next = { ...item, pin, pinOrigin: origin };
  return { ...next, needsGeocoding: next.needsGeocoding && !isSettled(next) };
}
