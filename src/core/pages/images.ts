import { parseWebUrl } from '../links/url';
import { LIMITS } from '../model';
import { attributesAt, type Attributes } from './html/elements';
import { metaValue } from './html/outline';
import type { Page } from './html/page';
import { hasType, isThing, resolve, textOf, valuesOf } from './html/things';

const SOCIAL_TAGS = ['og:image', 'og:image:url', 'og:image:secure_url', 'twitter:image', 'twitter:image:src'];
const OLDER_TAGS = ['image_src', 'thumbnail'];
const NOT_THE_SUBJECT = /Organization$|^(?:Corporation|Person|WebSite|Brand|ImageObject)$/;
const FURNITURE =
  /logo|icon|author|sprite|avatar|badge|button|btn|banner|spacer|blank|pixel|loading|placeholder|emoji|captcha|\.(?:svg|gif)\b/i;
const PHOTO_FILE = /\.(?:jpe?g|webp|avif)\b/i;
const MAIN_PICTURE = /product|hero|featured|main|post-image/i;
/** What tells apart the sizes in which a blog serves one photo. */
const RENDITION = /^https?:|-(?:\d{2,4}x\d{2,4}|scaled)(?=\.\w{3,4}(?:\?|$))|(?<=\.(?:jpe?g|png|webp))\?.*/gi;
const HEADING = /<h1[\s>]/i;
const SMALLEST_PHOTO = 200;
const MOST_EXAMINED = 40;
const LONGEST_TAG = 6_000;
/** Far enough back from an `<img>` to see the link around it. */
const LINK_REACH = 600;
const PICTURE_FILE = /\.(?:jpe?g|png|webp|avif)\b/i;
const DISTINCTIVE_NAME = /\/([^/?]{16,200}\.\w{3,4})$/;
/** The full parser is slow on an interpreter, and changes nothing in an ordinary address. */
const ORDINARY_ADDRESS = /^https?:\/\/[a-z\d.-]+\.[a-z]+\/(?!.*\.\/)[\w\-./~%?&=+,:@!]*$/;

function* structuredImages({ things }: Page): Generator<string> {
  for (const thing of things.filter((each) => !hasType(each, NOT_THE_SUBJECT))) {
    const subject = isThing(thing.mainEntity) ? thing.mainEntity : thing;
    for (const value of valuesOf(thing.image ?? subject.image ?? thing.thumbnailUrl).slice(0, LIMITS.images)) {
      const image = isThing(value) ? resolve(value, things) : { url: value };
      yield textOf(image.url ?? image.contentUrl);
    }
  }
}

/** A `srcset` lists its sizes from the smallest, as a rule. */
const largestIn = (srcset = ''): string =>
  srcset
    .trim()
    .split(/,\s+|(?<=\d[wx]),/)
    .at(-1)
    ?.split(/\s/, 1)[0] ?? '';

/** A lazy-loading page keeps a placeholder in `src`. */
const addressOf = (img: Attributes): string =>
  img['data-src'] ||
  img['data-lazy-src'] ||
  img['data-original'] ||
  largestIn(img['data-srcset']) ||
  img.src ||
  largestIn(img.srcset);

const pixels = (size: string | undefined): number => Number(size?.replace(/px$/, '') || NaN);

function isPhoto(img: Attributes): boolean {
  if (pixels(img.width) < SMALLEST_PHOTO || pixels(img.height) < SMALLEST_PHOTO / 2) return false;
  const address = addressOf(img);
  if (address.startsWith('data:') || FURNITURE.test(`${address} ${img.class ?? ''}`)) return false;
  return pixels(img.width) >= SMALLEST_PHOTO || PHOTO_FILE.test(address) || isMain(img);
}

const isMain = (img: Attributes): boolean =>
  img.itemprop === 'image' || MAIN_PICTURE.test(`${img.id ?? ''} ${img.class ?? ''}`);

function* photosAt(page: Page, positions: number[]): Generator<Attributes> {
  for (const at of positions.slice(0, MOST_EXAMINED)) {
    const img = attributesAt(page.source, at, LONGEST_TAG);
    if (isPhoto(img)) yield img;
  }
}

/** A picture inside a link to another page advertises that page. */
function isTeaser(raw: string, at: number): boolean {
  const before = raw.slice(Math.max(0, at - LINK_REACH), at);
  const link = before.lastIndexOf('<a ');
  return link > before.lastIndexOf('</a>') && !PICTURE_FILE.test(before.slice(link, before.indexOf('>', link)));
}

/** The photos of the article that holds the page's heading, and not of the teasers around it. */
function* articlePhotos(page: Page): Generator<string> {
  const { raw } = page.source;
  const [start, end, another] = page.articleEdges;
  if (start === undefined || end === undefined) return;
  if (another !== undefined && !HEADING.test(raw.slice(start, end))) return;
  const inside = page.images.filter((at) => at > start && at < end && !isTeaser(raw, at));
  for (const img of photosAt(page, inside)) if (PICTURE_FILE.test(addressOf(img))) yield addressOf(img);
}

function likeliestPhoto(page: Page): string[] {
  const photos = [...photosAt(page, page.images)];
  const photo = photos.find((img) => img.itemprop === 'image') ?? photos.find(isMain) ?? photos[0];
  return photo ? [addressOf(photo)] : [];
}

/** The page's pictures, the best first: `first`, those it declares, then its own photos. */
export function imagesOf(page: Page, first: string[]): string[] {
  const declaredBase = metaValue(page, 'base');
  const base = (declaredBase && parseWebUrl(declaredBase, page.url.href)?.href) || page.url.href;
  const found = new Map<string, string>();
  const seen = new Set<string>();
  const add = (addresses: Iterable<string>): void => {
    for (const address of addresses) {
      if (found.size === LIMITS.images) return;
      if (!address || address.length > LIMITS.url || seen.has(address)) continue;
      seen.add(address);
      const href = ORDINARY_ADDRESS.test(address) ? address : parseWebUrl(address, base)?.href;
      if (!href || href === page.url.href || href.length > LIMITS.url) continue;
      const unsized = href.replace(RENDITION, '');
      const photo = DISTINCTIVE_NAME.exec(unsized)?.[1] ?? unsized;
      if (!found.has(photo)) found.set(photo, href);
    }
  };
  const tagged = (names: string[]): string[] => names.flatMap((name) => page.meta.get(name) ?? []);

  add(first);
  // Each of these tags repeats the same pictures, often in another crop.
  for (const name of SOCIAL_TAGS) if (found.size === 0) add(tagged([name]));
  add(structuredImages(page));
  if (found.size === 0) add(tagged(OLDER_TAGS));
  add(articlePhotos(page));
  if (found.size === 0) add(likeliestPhoto(page));
  return [...found.values()];
}
