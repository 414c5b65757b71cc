import type { BuiltInGenre } from '../../model';
import { readArea } from './areas';
import { withoutAsides } from './asides';
import { captionOf } from './caption';
import { readGenre } from './genre';
import { linesOf } from './lines';
import type { Place } from './place';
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

/** What a post is about and where, from its words alone. */
export function readPost(post: { title: string; description: string; note: string }): PostReading {
  const caption = captionOf(post);
  const lines = withoutAsides(linesOf(caption.text));
  const hashtags = hashtagsOf(caption.text);
  const words = findTopicWords(caption.text.replace(/https?:\/\/\S+/g, ' '));

  const hasAddress = lines.some((line) => line.address);
  const found = readPlaces({ ...caption, lines, hashtags }, readGenre(caption, words, hasAddress ? [] : null));
  const names = found.flatMap((place) => place.shopName ?? []);
  const genre = readGenre(caption, words, found.length > 0 ? names : null);
  return {
    genre,
    tags: readTags(hashtags, words, genre, names),
    places: found.map(({ shopName, address }) => ({ shopName, address })),
    area: found.length === 1 || (found.length === 0 && genre === 'Food') ? readArea(lines) : null,
  };
}
