import type { Pin, StatedPlace } from '../../model';
import { metaValue } from '../html/outline';
import type { Page } from '../html/page';
import { pinOf, placeOfThing } from './stated';
import { isShopFront } from './subject';

const PLACE_TYPE = /place|business|restaurant|hotel|cafe|\bbar\b|landmark|venue/i;
/** Fewer decimals than a building needs stand for a town. */
const PRECISE_PAIR = /^(-?\d{1,2}\.\d{4,})[;,\s]+(-?\d{1,3}\.\d{4,})$/;

/**
 * The place in Open Graph's tags. Site builders put the owner's `og:latitude` on every page, so that counts only
 * where the page's type is a place; `place:location:latitude`, or a site's own form of it, is set page by page,
 * unless an inner page calls itself the website, which shows that its tags are the same everywhere.
 */
export function openGraphPlace(page: Page, name: string): StatedPlace | null {
  const type = metaValue(page, 'og:type') ?? '';
  const isPlace = PLACE_TYPE.test(type);
  const names = [...page.meta.keys()];
  const ending = (...ends: string[]): string | undefined =>
    metaValue(page, ...names.filter((each) => ends.some((end) => each.endsWith(`:${end}`))));
  const isSiteWide = type === 'website' && !isShopFront(page);
  if (!isPlace && (isSiteWide || !ending('location:latitude'))) return null;
  return placeOfThing({
    name,
    latitude: ending('location:latitude') ?? ending('latitude'),
    longitude: ending('location:longitude') ?? ending('longitude'),
    streetAddress: ending('street-address', 'street_address'),
    addressLocality: ending('locality'),
    addressRegion: ending('region'),
    postalCode: ending('postal-code', 'postal_code'),
  });
}

/** The point in `geo.position` or `ICBM`, which is more often the publisher's than the subject's. */
export function geoTagPin(page: Page): Pin | undefined {
  const pair = PRECISE_PAIR.exec(metaValue(page, 'geo.position', 'icbm') ?? '');
  return pair ? pinOf(pair[1], pair[2]) : undefined;
}
