import { LIMITS, type BuiltInGenre } from '../../model';
import { unwrapCaption } from '../../text/instagram';
import { readArea } from './areas';
import { withoutAsides, type Place } from './blocks';
import { readGenre } from './genre';
import { clean, linesOf } from './lines';
import { readPlaces } from './places';
import { hashtagsOf, readTags } from './tags';
import { findTopicWords } from './words/topics';

export interface PostReading {
  genre: BuiltInGenre;
  tags: string[];
  /** One for a single place, several for a round-up, and none when unsure. */
  places: Place[];
  /** The station or district of the post's place, as a geocoder takes it. */
  area: string | null;
}

/** Room for a description and the shared text that follows it. */
const MAX_TEXT = 2 * LIMITS.description;
const SITE_SUFFIX = / [-|/] (?:YouTube|TikTok|X|Instagram)$/;

function unwrap(text: string): { author: string | null; caption: string } {
  const within = text.slice(0, MAX_TEXT);
  const { author, caption } = unwrapCaption(within) ?? { author: null, caption: within };
  return { author: author && clean(author), caption: clean(caption).trim() };
}

/** What a post is about and where, from its words alone. */
export function readPost(post: { title: string; description: string; note: string }): PostReading {
  const heading = unwrap(post.title);
  const body = unwrap(post.description);
  const title = heading.caption.replace(SITE_SUFFIX, '');
  // Social apps make the title by cutting the caption short.
  const isRepeated = body.caption.replace(/\s/g, '').startsWith(title.replace(/\s|\.{3}$/g, ''));
  const text = [isRepeated ? '' : title, body.caption, unwrap(post.note).caption].filter(Boolean).join('\n\n\n');

  const lines = withoutAsides(linesOf(text));
  const hashtags = hashtagsOf(text);
  const words = findTopicWords(text.replace(/https?:\/\/\S+|@[\w.]+/g, ' '));
  const hasAddress = lines.some((line) => line.address);
  const places = readPlaces({ title, author: heading.author, lines, hashtags }, readGenre(text, words, hasAddress));
  const genre = readGenre(text, words, places.length > 0);
  const isAtOnePlace = places.length === 1 || (places.length === 0 && genre === 'Food');
  return {
    genre,
    tags: readTags(hashtags, words, places.flatMap((place) => place.shopName ?? [])),
    places,
    area: isAtOnePlace ? readArea(lines) : null,
  };
}
