import { readMapLink } from '../../links/map/read';
import { isWebLink } from '../../links/url';
import { LIMITS } from '../../model';
import { fold } from '../../text/fold';
import { oneLine, tagName } from '../../text/tidy';
import type { Entry } from '../entry';
import type { SkipReason } from './reading';

/** An entry as a format's reader finds it: untidy, and with a link that may be anything. */
export interface Draft extends Partial<Entry> {
  /** The file gives coordinates, but they are not a point on Earth. */
  badCoordinates?: boolean;
}

/** SQLite takes a NUL for the end of a text. */
const prose = (text = ''): string => text.replaceAll('\0', '').trim();
const line = (text: string | undefined): string | undefined => (text && oneLine(prose(text))) || undefined;
const isUsable = (link: string | undefined): link is string => link !== undefined && isWebLink(link);

/** The first spelling of each name. */
export function distinctNames(names: string[]): string[] {
  if (names.length < 2) return names.filter(Boolean);
  const seen = new Set(['']);
  return names.filter((name) => seen.size < seen.add(fold(name)).size);
}

function whyNot(draft: Draft): SkipReason {
  if (draft.pin) return 'unnamed';
  if (draft.url) return draft.url.length > LIMITS.url ? 'link-too-long' : 'not-a-web-link';
  return draft.badCoordinates ? 'bad-coordinates' : 'no-link-or-place';
}

/** The entry that a draft makes, or why it makes none. */
export function entryOf(draft: Draft): Entry | SkipReason {
  const link = draft.url?.trim().replaceAll(' ', '%20');
  const url = isUsable(link) ? link : undefined;
  const stated = url ? readMapLink(url) : null;
  const shopName = line(draft.shopName);
  // A link's search text is only a guess at an address, and is not needed beside the entry's own pin.
  const address = line(draft.address) ?? (draft.pin ? undefined : stated?.address);
  const pin = draft.pin ?? stated?.pin;
  // Pocket and browsers write the link where they have no title.
  const ownTitle = draft.title === link ? undefined : line(draft.title);
  const title = ownTitle ?? shopName ?? line(stated?.name) ?? address ?? '';
  if (!url && !address && !(pin && title)) return whyNot(draft);
  return {
    title,
    titleIsAccount: (Boolean(ownTitle) && draft.titleIsAccount) || undefined,
    url,
    note: prose(draft.note),
    description: prose(draft.description),
    tags: distinctNames(draft.tags?.map(tagName) ?? []),
    lists: distinctNames(draft.lists?.map(oneLine) ?? []),
    shopName,
    address,
    pin,
    savedAt: draft.savedAt,
    imageUrl: isUsable(draft.imageUrl) ? draft.imageUrl : undefined,
    genre: line(draft.genre),
    eventDate: draft.eventDate,
    toVisit: draft.toVisit || undefined,
  };
}
