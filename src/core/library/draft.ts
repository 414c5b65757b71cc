import type { Origin } from '../database/schema';
import { readMapLink } from '../links/map/read';
import { sourceKindOf } from '../links/source';
import { hostOf } from '../links/url';
import { LIMITS, type Day, type Instant, type StatedPlace } from '../model';
import { shorten } from '../text/tidy';
import { withPin, withTexts } from './fields';
import type { Item } from './item';

/** An item to be, from a share, an import or a round-up. Its texts are within their limits. */
export interface Draft {
  id: string;
  url: string;
  origin: Origin;
  createdAt: Instant;
  /** A further identity, by which the entry that it was imported from is known again. */
  importKey?: string;
  title?: string | null;
  /** The title only stands in until the page gives one. */
  provisionalTitle?: boolean;
  sharedText?: string;
  description?: string;
  note?: string;
  place?: StatedPlace;
  genreId?: string | null;
  eventDate?: Day | null;
  toVisit?: boolean;
  tags?: string[];
  imageUrls?: string[];
  /** Nothing is to be gained by fetching its page. */
  complete?: boolean;
}

export function withPlace(item: Item, place: StatedPlace | null | undefined, origin: Origin): Item {
  if (!place) return item;
  const shopName = place.name && shorten(place.name, LIMITS.shopName);
  const address = place.address && shorten(place.address, LIMITS.address);
  return withPin(withTexts(item, { shopName, address }, origin), place.pin, origin);
}

/** Empty for an item that has only its host name, which stands in for a title. */
export const ownTitleOf = ({ title, url }: Pick<Item, 'title' | 'url'>): string => (title === hostOf(url) ? '' : title);

function blankItem(draft: Draft, now: Instant): Item {
  return {
    id: draft.id,
    url: draft.url,
    sourceKind: sourceKindOf(draft.url),
    createdAt: draft.createdAt,
    updatedAt: now,
    title: hostOf(draft.url),
    sharedText: draft.sharedText ?? '',
    description: '',
    note: draft.note ?? '',
    shopName: null,
    address: null,
    origins: {},
    genreId: draft.genreId ?? null,
    eventDate: draft.eventDate ?? null,
    toVisit: draft.toVisit ?? false,
    imageUrls: draft.imageUrls ?? [],
    localThumbPath: null,
    pin: null,
    pinOrigin: null,
    needsGeocoding: false,
    fetchStatus: draft.complete ? 'done' : 'pending',
    fetchProblem: null,
    aiStatus: 'none',
    findings: null,
    edited: draft.origin !== 'share',
  };
}

export function itemFromDraft(draft: Draft, now: Instant): Item {
  const { title, description, origin } = draft;
  const titled = withTexts(blankItem(draft, now), { title }, draft.provisionalTitle ? 'share' : origin);
  const item = withPlace(withTexts(titled, { description }, origin), draft.place, origin);

  // A map link says its place with no request, so it is a pin at once, offline too.
  const linked = draft.place?.pin ? null : readMapLink(draft.url);
  if (!linked) return item;
  const named = withTexts(item, { title: linked.name && shorten(linked.name, LIMITS.title) }, 'page');
  return { ...withPlace(named, linked, 'page'), fetchStatus: linked.pin ? 'done' : item.fetchStatus };
}
