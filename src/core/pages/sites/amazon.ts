import { oneLine } from '../../text/tidy';
import { attributesAt, tagWith, textOfElement } from '../html/elements';
import type { Page } from '../html/page';
import type { Preview } from '../result';

/** Goods, printed books, e-books and the mobile site each name the main photo differently. */
const PHOTO_IDS = ['landingImage', 'imgBlkFront', 'ebooksImgBlkFront', 'main-image'];
/** The tag can hold a whole small picture. */
const LONGEST_TAG = 200_000;
const FIRST_ADDRESS = /https?:[^"]+/;

function photoOf({ source }: Page): string[] {
  for (const id of PHOTO_IDS) {
    const at = tagWith(source, ` id="${id}"`);
    if (at < 0) continue;
    const img = attributesAt(source, at, LONGEST_TAG);
    const sizes = [img['data-old-hires'], img['data-a-hires'], img.src, img['data-a-dynamic-image']];
    const address = sizes
      .map((size) => (size?.startsWith('data:') ? '' : FIRST_ADDRESS.exec(size ?? '')?.[0]))
      .find(Boolean);
    if (address) return [address];
  }
  return [];
}

/** Product pages have no og tags. */
export const readAmazon = (page: Page): Partial<Preview> => ({
  title: oneLine(textOfElement(page.source, ' id="productTitle"')),
  imageUrls: photoOf(page),
});
