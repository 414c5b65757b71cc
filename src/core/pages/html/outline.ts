import { decodeHTML } from 'entities/decode';
import { attributesOf, closingTag, tagEnd } from './elements';
import type { Source } from './source';

/** The few parts of a page that say what it is. */
export interface Outline {
  source: Source;
  /** The text of `<title>`, or ''. */
  title: string;
  /** By lower-case name, in the page's order, with no empty values. `image_src` and `base` are among them. */
  meta: Map<string, string[]>;
  jsonLd: string[];
  /** Where each `<img>` starts. */
  images: number[];
  /** Where each `<article>` and `</article>` starts. */
  articleEdges: number[];
}

const LANDMARK = /<(?:!--|(script|style|svg|textarea|title|meta|link|base|img|\/?article)(?=[\s>/]))/gi;
const USEFUL_META =
  /title|description|image(?!:[whta])|thumbnail|og:(?!image|locale|url)|published_time|geo\.|icbm|location:|contact_|refresh/i;
const USEFUL_LINK = /image_src/i;
const BASE = /^<base/i;
const JSON_LD = /ld(?:\+|&#\w{2,4};)json/i;
const MOST_TAGS = 500;
const MOST_META = 400_000;
const MOST_JSON_LD = 1_000_000;
const LONGEST_TITLE = 20_000;

function metaOf(tags: string[]): Outline['meta'] {
  const meta: Outline['meta'] = new Map();
  for (const tag of tags) {
    const attributes = attributesOf(tag);
    const value = (attributes.content ?? attributes.href ?? attributes.value)?.trim();
    const keys = BASE.test(tag) ? 'base' : (attributes.property ?? attributes.rel ?? attributes['http-equiv'] ?? '');
    if (!value) continue;
    for (const key of new Set(`${keys} ${attributes.name ?? ''}`.toLowerCase().match(/\S+/g)?.slice(0, 4))) {
      meta.set(key, [...(meta.get(key) ?? []), value]);
    }
  }
  return meta;
}

/** Where the content ends, for an element that holds no tags of the page; otherwise `from`. */
function contentEnd(raw: string, name: string, from: number): number {
  if (name === 'script' || name === 'style' || name === 'textarea' || name === 'title') {
    return closingTag(raw, name, from);
  }
  return name === 'svg' && raw[from - 2] !== '/' ? closingTag(raw, name, from) : from;
}

/**
 * Finds the tags that matter and parses only those, which is many times faster than parsing the page. It reads to
 * the end, since big sites put their title after `</head>`, hundreds of kilobytes in.
 */
export function outlineOf(source: Source): Outline {
  const { raw } = source;
  const tags: string[] = [];
  const jsonLd: string[] = [];
  const images: number[] = [];
  const articleEdges: number[] = [];
  let title = '';
  let metaSize = 0;
  let jsonLdSize = 0;

  LANDMARK.lastIndex = 0;
  for (let found = LANDMARK.exec(raw); found; found = LANDMARK.exec(raw)) {
    const start = found.index;
    const name = found[1]?.toLowerCase();
    if (!name) {
      const close = raw.indexOf('-->', start + 2);
      if (close < 0) break;
      LANDMARK.lastIndex = close;
    } else if (name === 'img') {
      if (images.length < MOST_TAGS) images.push(start);
    } else if (name.endsWith('article')) {
      if (articleEdges.length < MOST_TAGS) articleEdges.push(start);
    } else {
      const opened = tagEnd(raw, start);
      const end = contentEnd(raw, name, opened);
      LANDMARK.lastIndex = end;
      const tag = raw.slice(start, opened);
      if (name === 'title') {
        title ||= decodeHTML(source.text(opened, Math.min(end, opened + LONGEST_TITLE))).trim();
      } else if (name === 'script') {
        if (JSON_LD.test(tag) && (jsonLdSize += end - start) <= MOST_JSON_LD) jsonLd.push(source.text(opened, end));
      } else if (name === 'meta' ? USEFUL_META.test(tag) : name === 'link' ? USEFUL_LINK.test(tag) : name === 'base') {
        if (tags.length < MOST_TAGS && (metaSize += tag.length) <= MOST_META) tags.push(source.text(start, opened));
      }
    }
  }
  return { source, title, meta: metaOf(tags), jsonLd, images, articleEdges };
}

/** The first value under the first of these names that the page has. */
export function metaValue({ meta }: Outline, ...names: string[]): string | undefined {
  return names.map((name) => meta.get(name)?.[0]).find(Boolean);
}
