import { oneLine } from '../../text/tidy';
import { textOfElement } from '../html/elements';
import type { Page } from '../html/page';
import { hasType, textOf } from '../html/things';
import { placeOfThing, statedPlace } from '../place/stated';
import type { Preview } from '../result';
import { titleParts } from '../title';

const RESTAURANT_PATH = /\/\d{7,8}(?:\/|$)/;

/** A restaurant's pages are titled with its name alone, without "のご予約", the area and the genre. */
export function readTabelog(page: Page): Partial<Preview> {
  if (!RESTAURANT_PATH.test(page.url.pathname)) return {};
  const restaurant = page.things.find((thing) => hasType(thing, /^Restaurant$/));
  const name = textOf(restaurant?.name) || (titleParts(page.title)[0] ?? '').replace(/のご予約$/, '');
  const place =
    (restaurant && placeOfThing(restaurant)) ??
    statedPlace(name, oneLine(textOfElement(page.source, 'rstinfo-table__address"')), undefined);
  return place ? { title: name, place } : {};
}
